import { useEffect } from 'react';

import { useDependencies } from '../../../hooks/useDependencies';
import { logWarning } from '../../../logger';

/** Deletes, at launch, the export file that the previous run of the app left. */
export function useTemporaryFileCleanup(): void {
  const { fileTransfer } = useDependencies();
  useEffect(() => {
    try {
      fileTransfer.deleteTemporaryFiles();
    } catch (error) {
      logWarning('Deleting temporary files failed', error);
    }
  }, [fileTransfer]);
}
