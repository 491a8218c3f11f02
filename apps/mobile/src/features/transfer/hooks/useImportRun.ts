import type { ImportRequest } from '@portico/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { type ImportCounts, writeImport } from '../../../db/importRepository';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { logWarning } from '../../../logger';
import { runBatchedTask } from '../runBatchedTask';

type RunState =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; fraction: number }
  | { status: 'complete'; counts: ImportCounts };

interface ImportRun {
  runState: RunState;
  startImport: (request: ImportRequest) => Promise<void>;
  stopImport: () => void;
}

/** Unmounting stops the import, so that it cannot write after a sign-out or an account deletion. */
export function useImportRun(): ImportRun {
  const { t } = useTranslation();
  const store = useLocalStore();
  const [runState, setRunState] = useState<RunState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(fraction: number): void {
    setRunState({ status: 'running', fraction });
  }

  async function startImport(request: ImportRequest): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    reportProgress(0);
    try {
      const counts = await runBatchedTask(writeImport(store, request), {
        signal,
        onProgress: reportProgress,
      });
      setRunState({ status: 'complete', counts });
    } catch (error) {
      if (signal.aborted) {
        showToast({ message: t('transfer.progress.stopped') });
        setRunState({ status: 'idle' });
      } else {
        logWarning('Writing the import failed', error);
        setRunState({ status: 'failed' });
      }
    }
  }

  return { runState, startImport, stopImport: () => controllerRef.current?.abort() };
}
