import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { iterateJournalPages } from '../../../db/exportRepository';
import { listJournalEntries } from '../../../db/journalRepository';
import { useContent } from '../../../hooks/useContent';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatJournalText } from '../formatJournalText';
import { useFileExportMutation } from './useFileExportMutation';

export function useJournalExport(): { exportJournal: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const store = useLocalStore();
  const content = useContent();
  const formatters = useFormatters();
  const today = useToday();
  const { mutate: exportFile, isPending } = useFileExportMutation();

  function exportJournal(): void {
    if (listJournalEntries(store).entries.length === 0) {
      showToast({ message: t('transfer.export.emptyJournal') });
      return;
    }
    exportFile({
      fileName: t('transfer.export.journalFileName', { date: today }),
      mimeType: 'text/plain',
      chunks: formatJournalText(iterateJournalPages(store), { t, content, formatters, today }),
    });
  }

  return { exportJournal, isExporting: isPending };
}
