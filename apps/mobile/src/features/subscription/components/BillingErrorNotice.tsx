import type { BillingErrorCode } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface BillingErrorNoticeProps {
  code: BillingErrorCode;
  onRetry?: () => void;
}

export function BillingErrorNotice({ code, onRetry }: BillingErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`subscription.errors.${code}.title`);
  const isFailure = code === 'failed' || code === 'timeout';
  // Notice announces only the danger tone.
  useAnnouncement(isFailure ? undefined : title);
  return (
    <Notice
      tone={isFailure ? 'danger' : 'warning'}
      title={title}
      message={t(`subscription.errors.${code}.message`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
