import { ImportFileError, MAX_IMPORT_MEGABYTE_COUNT } from '@portico/core';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

export function ImportErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const fileError = error instanceof ImportFileError ? error : null;
  const code = fileError?.code ?? 'readFailed';
  return (
    <Notice
      tone="danger"
      title={t(`transfer.errors.${code}.title`)}
      message={t(`transfer.errors.${code}.message`, {
        megabytes: MAX_IMPORT_MEGABYTE_COUNT,
        path: fileError?.location?.path,
        value: truncate(fileError?.location?.value),
      })}
    />
  );
}
