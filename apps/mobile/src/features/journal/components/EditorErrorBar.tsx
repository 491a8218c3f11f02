import {
  JOURNAL_ERROR_CODES,
  type JournalFormValues,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
} from '@portico/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';

/** Sits outside the scroll view, so that it is visible from any position in a long entry. */
export function EditorErrorBar(): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState<JournalFormValues>();
  if (Object.keys(errors).length === 0) {
    return null;
  }
  const errorCode = JOURNAL_ERROR_CODES.find(
    (code) => code === (errors.body ?? errors.title)?.message,
  );
  const limits = {
    maxBodyLength: MAX_JOURNAL_BODY_LENGTH,
    maxTitleLength: MAX_JOURNAL_TITLE_LENGTH,
  };
  return (
    <View style={styles.bar}>
      <Notice
        tone="danger"
        title={errorCode ? t(`journal.errors.${errorCode}`, limits) : t('common.saveFailed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
