import type { SettingsData } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionalTimeRows } from '../../../components/OptionalTimeRows';
import { ENTRY_TYPE_ICONS } from '../../journal/entryTypeIcons';

export type ReminderTimes = Pick<SettingsData, 'morningTime' | 'eveningTime'>;

export const DEFAULT_REMINDER_TIMES = { morningTime: '07:30', eveningTime: '21:00' };

interface ReminderTimeRowsProps {
  times: ReminderTimes;
  onChange: (changes: Partial<ReminderTimes>) => void;
}

export function ReminderTimeRows({ times, onChange }: ReminderTimeRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OptionalTimeRows
        icon={ENTRY_TYPE_ICONS.morning}
        title={t('journal.types.morning')}
        timeTitle={t('settings.morningTime')}
        time={times.morningTime}
        defaultTime={DEFAULT_REMINDER_TIMES.morningTime}
        onChange={(morningTime) => onChange({ morningTime })}
      />
      <OptionalTimeRows
        icon={ENTRY_TYPE_ICONS.evening}
        title={t('journal.types.evening')}
        timeTitle={t('settings.eveningTime')}
        time={times.eveningTime}
        defaultTime={DEFAULT_REMINDER_TIMES.eveningTime}
        onChange={(eveningTime) => onChange({ eveningTime })}
      />
    </>
  );
}
