import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/StackScreen';
import { FileImportFlow } from './components/FileImportFlow';
import { FileSelectionStep } from './components/FileSelectionStep';
import { useFilePreviewMutation } from './hooks/useFilePreviewMutation';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: preview, error, isPending, mutate: selectFile } = useFilePreviewMutation();
  return (
    <StackScreen title={t('transfer.title')}>
      {preview ? (
        <FileImportFlow preview={preview} onSelectFile={selectFile} />
      ) : (
        <FileSelectionStep isReading={isPending} error={error} onSelectFile={selectFile} />
      )}
    </StackScreen>
  );
}
