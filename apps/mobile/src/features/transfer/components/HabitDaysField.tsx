import { zodResolver } from '@hookform/resolvers/zod';
import { habitFormSchema, type HabitFormValues, type LoopHabit } from '@portico/core';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createThemedStyles, spacing } from '../../../theme';
import { DaysField } from '../../habits/components/DaysField';

interface HabitDaysFieldProps {
  habit: LoopHabit;
  initialDays: number[];
  onChange: (days: number[]) => void;
}

export function HabitDaysField({
  habit,
  initialDays,
  onChange,
}: HabitDaysFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, repetitionCount, intervalDayCount } = habit;
  const { control, subscribe } = useForm<HabitFormValues>({
    defaultValues: { name, days: initialDays, reminderTime: null, followUpTime: null },
    resolver: zodResolver(habitFormSchema),
    mode: 'onChange',
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values.days) }),
    [onChange, subscribe],
  );
  return (
    <View style={styles.field}>
      <Text variant="cardTitle" role="heading">
        {name}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.frequency}>
        {t('transfer.schedule.frequency', { count: repetitionCount, dayCount: intervalDayCount })}
      </Text>
      <DaysField control={control} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  frequency: { marginBottom: spacing.sm },
}));
