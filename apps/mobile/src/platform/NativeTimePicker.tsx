import { type TimeOfDay, toLocalDateTime, toTimeOfDay } from '@portico/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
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

/** Android's clock dialog, or iOS's wheel in a sheet. Both follow the device's 12/24-hour setting. */
export function NativeTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const { uses24HourClock } = useDependencies().deviceLocale;
  const [value, setValue] = useState(() => toLocalDateTime(TIME_REFERENCE_DATE, initialTime));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={value}
        is24Hour={uses24HourClock}
        onValueChange={(_event, date) => onConfirm(toTimeOfDay(date))}
        onDismiss={onCancel}
      />
    );
  }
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

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
