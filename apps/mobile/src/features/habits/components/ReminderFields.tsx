import { type HabitFormValues, suggestFollowUpTime } from '@portico/core';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../components/FieldError';
import { ListGroup } from '../../../components/ListGroup';
import { OptionalTimeRows } from '../../../components/OptionalTimeRows';
import { formatFieldError } from '../formatFieldError';

const DEFAULT_REMINDER_TIME = '08:00';

export function ReminderFields({ control }: { control: Control<HabitFormValues> }): ReactElement {
  const { t } = useTranslation();
  const reminder = useController({
    control,
    name: 'reminderTime',
    rules: { deps: 'followUpTime' },
  });
  const followUp = useController({ control, name: 'followUpTime' });
  return (
    <>
      <ListGroup>
        <OptionalTimeRows
          title={t('habits.editor.reminder')}
          timeTitle={t('habits.editor.reminderTime')}
          icon={Bell}
          time={reminder.field.value}
          defaultTime={DEFAULT_REMINDER_TIME}
          onChange={reminder.field.onChange}
        />
        <OptionalTimeRows
          title={t('habits.editor.followUp')}
          timeTitle={t('habits.editor.followUpTime')}
          description={t('habits.editor.followUpDescription')}
          icon={BellRing}
          time={followUp.field.value}
          defaultTime={suggestFollowUpTime(reminder.field.value)}
          onChange={followUp.field.onChange}
        />
      </ListGroup>
      <FieldError message={formatFieldError(t, followUp.fieldState.error)} />
    </>
  );
}
