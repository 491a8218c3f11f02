import { MAX_IMPORT_MEGABYTE_COUNT } from '@portico/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { RowLayout } from '../../../components/RowLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import { SOURCE_ICONS } from '../sourceIcons';
import { ImportBanner } from './ImportBanner';
import { ImportErrorNotice } from './ImportErrorNotice';

const SOURCES = ['dayOne', 'loop', 'backup'] as const;

interface FileSelectionStepProps {
  isReading: boolean;
  error: Error | null;
  onSelectFile: () => void;
}

export function FileSelectionStep({
  isReading,
  error,
  onSelectFile,
}: FileSelectionStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    // The key resets the scroll offset, which brings a new error into view.
    <ScreenScrollView key={error?.message}>
      {error && <ImportErrorNotice error={error} />}
      <ImportBanner
        icon={Import}
        title={t('transfer.start.heading')}
        message={t('transfer.start.message')}
      >
        <Button
          variant="inverse"
          icon={FolderOpen}
          label={isReading ? t('transfer.start.reading') : t('transfer.start.chooseFile')}
          isLoading={isReading}
          onPress={onSelectFile}
        />
        <Text variant="caption" color="onAccentSecondary" align="center">
          {t('transfer.start.sizeLimit', { megabytes: MAX_IMPORT_MEGABYTE_COUNT })}
        </Text>
      </ImportBanner>
      <ListGroup title={t('transfer.start.helpTitle')}>
        {SOURCES.map((source) => (
          <RowLayout
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`transfer.sources.${source}.name`)}
            description={t(`transfer.sources.${source}.help`)}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}
