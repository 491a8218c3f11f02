import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../navigation/routes';
import { useBackupExport } from '../hooks/useBackupExport';
import { useJournalExport } from '../hooks/useJournalExport';

export function TransferSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { exportJournal, isExporting: isExportingJournal } = useJournalExport();
  const { exportBackup, isExporting: isExportingBackup } = useBackupExport();
  return (
    <ListGroup title={t('transfer.settings.title')}>
      <ListRow
        icon={FileText}
        title={t('transfer.settings.exportJournal')}
        description={t('transfer.settings.exportJournalHint')}
        isLoading={isExportingJournal}
        onPress={exportJournal}
      />
      <ListRow
        icon={Archive}
        title={t('transfer.settings.backup')}
        description={t('transfer.settings.backupHint')}
        isLoading={isExportingBackup}
        onPress={exportBackup}
      />
      <ListRow
        icon={Import}
        title={t('transfer.settings.import')}
        description={t('transfer.settings.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
    </ListGroup>
  );
}
