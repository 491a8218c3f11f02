import { type TimeOfDay, toLocalDateTime, toTimeOfDay } from '@portico/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useDependencies } from '../hooks/useDependencies';
import { TIME_REFERENCE_DATE } from '../i18n/formatters';
import { useAppTheme } from '../theme';

/** A time picker is open for as long as it is mounted. */
export interface TimePickerProps {
  title: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** The library's component is not used: it resets the dialog's selection on every render. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const { uses24HourClock } = useDependencies().deviceLocale;
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(toTimeOfDay(date)));
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toLocalDateTime(TIME_REFERENCE_DATE, initialTime),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    });
  }, [initialTime, uses24HourClock]);
  useEffect(() => () => void DateTimePickerAndroid.dismiss('time'), []);

  return null;
}

function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const [value, setValue] = useState(() => toLocalDateTime(TIME_REFERENCE_DATE, initialTime));
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={value}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.wheel}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(toTimeOfDay(value))} />
    </Sheet>
  );
}

/** Android's clock dialog, or iOS's wheel in a sheet. Both follow the device's 12/24-hour setting. */
export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
