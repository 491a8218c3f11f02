import { assertImportFileSize, ImportFileError } from '@portico/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type ImportPreview, previewImport } from '../../../db/importRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { logWarning } from '../../../logger';
import { runBatchedTask } from '../runBatchedTask';

export interface FilePreview extends ImportPreview {
  fileName: string;
}

/** Opens the picker and parses the selected file. The result is null if the picker was cancelled. */
export function useFilePreviewMutation(): UseMutationResult<FilePreview | null, Error, void> {
  const store = useLocalStore();
  const { fileTransfer } = useDependencies();

  async function previewPickedFile(): Promise<FilePreview | null> {
    const file = await fileTransfer.pickFile();
    if (!file) {
      return null;
    }
    try {
      assertImportFileSize(file.byteCount);
      const preview = await runBatchedTask(previewImport(store, await file.readBytes()));
      return { ...preview, fileName: file.name };
    } finally {
      file.deleteCopy();
    }
  }

  return useMutation({
    mutationFn: previewPickedFile,
    // The result holds the whole file.
    gcTime: 0,
    onError: (error) => {
      if (!(error instanceof ImportFileError)) {
        logWarning('Reading the import file failed', error);
      }
    },
  });
}
