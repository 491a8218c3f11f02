import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { useDependencies } from '../../../hooks/useDependencies';
import { logWarning } from '../../../logger';
import { writeExportFile } from '../writeExportFile';

interface ExportFile {
  fileName: string;
  mimeType: string;
  chunks: Iterable<string>;
}

/** Writes a temporary file and opens the share sheet. A failure is shown as a toast. */
export function useFileExportMutation(): UseMutationResult<void, Error, ExportFile> {
  const { t } = useTranslation();
  const { fileTransfer, sharing } = useDependencies();
  return useMutation({
    // Exports run one at a time, because each deletes the file of the previous one.
    scope: { id: 'fileExport' },
    mutationFn: async ({ fileName, mimeType, chunks }) => {
      const uri = await writeExportFile(fileTransfer, fileName, chunks);
      await sharing.shareFile({ uri, mimeType });
    },
    onError: (error) => {
      logWarning('File export failed', error);
      showToast({ message: t('transfer.export.failed') });
    },
  });
}
