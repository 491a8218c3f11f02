import type { HabitFormValues } from '@portico/core';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import { formatFieldError } from '../formatFieldError';

/** The input has no `maxLength`, which would truncate a pasted name without a message. */
export function NameField({ control }: { control: Control<HabitFormValues> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={ref}
      label={t('habits.editor.name')}
      placeholder={t('habits.editor.namePlaceholder')}
      autoFocus={value === ''}
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
      errorMessage={formatFieldError(t, fieldState.error)}
    />
  );
}
