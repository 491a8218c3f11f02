import type { JournalFormValues } from '@portico/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { TextInput } from '../../../components/TextInput';
import { createThemedStyles, spacing, typography } from '../../../theme';

/** Neither input has `maxLength`, which would truncate a pasted text without a message. */
export function EditorTextFields(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<JournalFormValues>();
  const title = useController({ control, name: 'title' });
  const {
    field: { ref: bodyRef, ...bodyField },
    fieldState: bodyState,
  } = useController({ control, name: 'body' });
  return (
    <Card style={[styles.card, (title.fieldState.invalid || bodyState.invalid) && styles.invalid]}>
      <TextInput
        label={t('journal.editor.title')}
        placeholder={t('journal.editor.title')}
        value={title.field.value}
        onChangeText={title.field.onChange}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
        style={styles.title}
      />
      <TextInput
        ref={bodyRef}
        multiline
        scrollEnabled={false}
        label={t('journal.editor.body')}
        placeholder={t('journal.editor.bodyPlaceholder')}
        value={bodyField.value}
        onChangeText={bodyField.onChange}
        style={styles.body}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  invalid: { borderColor: colors.danger },
  title: {
    padding: spacing.lg,
    fontSize: typography.cardTitle.fontSize,
    fontWeight: typography.cardTitle.fontWeight,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  body: {
    minHeight: 260,
    padding: spacing.lg,
    paddingTop: spacing.lg,
    lineHeight: typography.input.lineHeight,
    verticalAlign: 'top',
  },
}));
