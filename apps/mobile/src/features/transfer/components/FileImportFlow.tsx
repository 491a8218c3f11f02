import type { ImportRequest } from '@portico/core';
import { type ReactElement, useState } from 'react';

import type { FilePreview } from '../hooks/useFilePreviewMutation';
import { useImportRun } from '../hooks/useImportRun';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportProgressStep } from './ImportProgressStep';
import { ImportSummaryStep } from './ImportSummaryStep';

interface FileImportFlowProps {
  preview: FilePreview;
  onSelectFile: () => void;
}

/** The preview, progress and summary of one parsed file. */
export function FileImportFlow({ preview, onSelectFile }: FileImportFlowProps): ReactElement {
  const { content, fileName } = preview;
  const [daysByHabitId, setDaysByHabitId] = useState<ImportRequest['daysByHabitId']>({});
  const { runState, startImport, stopImport } = useImportRun();

  if (runState.status === 'running') {
    return <ImportProgressStep fraction={runState.fraction} onStop={stopImport} />;
  }
  if (runState.status === 'complete') {
    return <ImportSummaryStep fileName={fileName} content={content} counts={runState.counts} />;
  }
  return (
    <ImportPreviewStep
      preview={preview}
      daysByHabitId={daysByHabitId}
      hasWriteFailed={runState.status === 'failed'}
      onDaysChange={setDaysByHabitId}
      onConfirm={() => void startImport({ content, daysByHabitId })}
      onSelectFile={onSelectFile}
    />
  );
}
