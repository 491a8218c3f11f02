import { HABIT_ERROR_CODES, MAX_HABIT_NAME_LENGTH } from '@portico/core';
import type { TFunction } from 'i18next';

export function formatFieldError(
  t: TFunction,
  error: { message?: string } | undefined,
): string | undefined {
  const errorCode = HABIT_ERROR_CODES.find((code) => code === error?.message);
  return errorCode && t(`habits.errors.${errorCode}`, { maxNameLength: MAX_HABIT_NAME_LENGTH });
}
