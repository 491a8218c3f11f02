import type { TFunction } from 'i18next';

import { ApiError, hasApiErrorCode, isConnectionError } from '../../api/ApiError';

const DESCRIBED_ERROR_CODES = ['code_invalid', 'code_expired', 'mail_unavailable'] as const;

function describeRetryDelay(t: TFunction, retryAfterMs: number): string {
  const minuteCount = Math.ceil(retryAfterMs / 60_000);
  return minuteCount > 60
    ? t('account.errors.retryInHours', { hourCount: Math.ceil(minuteCount / 60) })
    : t('account.errors.retryInMinutes', { count: minuteCount });
}

/** Returns the localized message for an error of `AccountService`. */
export function describeAccountError(t: TFunction, error: Error): string {
  if (!(error instanceof ApiError)) {
    return t('account.errors.unexpected');
  }
  if (isConnectionError(error)) {
    return t('account.errors.connection');
  }
  if (hasApiErrorCode(error, 'rate_limited') && error.retryAfterMs !== null) {
    return describeRetryDelay(t, error.retryAfterMs);
  }
  const code = DESCRIBED_ERROR_CODES.find((describedCode) => hasApiErrorCode(error, describedCode));
  return t(`account.errors.${code ?? 'unexpected'}`);
}
