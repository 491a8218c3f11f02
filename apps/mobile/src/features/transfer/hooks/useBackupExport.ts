import { serializeBackup, toCalendarDate } from '@portico/core';
import { useTranslation } from 'react-i18next';

import { iterateBackupPages } from '../../../db/backupRepository';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { useFileExportMutation } from './useFileExportMutation';

/** Writes a backup file and opens the share sheet. Shows its own errors. */
export function useBackupExport(): { exportBackup: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const store = useLocalStore();
  const { mutate: exportFile, isPending } = useFileExportMutation();

  function exportBackup(): void {
    const now = new Date();
    exportFile({
      fileName: t('transfer.export.backupFileName', { date: toCalendarDate(now) }),
      mimeType: 'application/json',
      chunks: serializeBackup(iterateBackupPages(store), now),
    });
  }

  return { exportBackup, isExporting: isPending };
}
