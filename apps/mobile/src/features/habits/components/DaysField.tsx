import { areWeekdaysEqual, type HabitFormValues, listWeekdays } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../../theme';
import { formatFieldError } from '../formatFieldError';
import { DAYS_BY_PRESET_ID, SCHEDULE_PRESET_IDS } from '../schedulePresets';

const WEEKDAY_GAP = 3;
// Seven touch targets, their gaps and the screen padding.
const MIN_SINGLE_ROW_WIDTH = 7 * MIN_TOUCH_TARGET + 6 * WEEKDAY_GAP + 2 * spacing.lg;

export function DaysField({ control }: { control: Control<HabitFormValues> }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useDependencies().deviceLocale;
  const { width } = useWindowDimensions();
  const isWrapped = useIsCompactLayout() || width < MIN_SINGLE_ROW_WIDTH;
  const {
    field: { value: days, onChange },
    fieldState,
  } = useController({ control, name: 'days' });

  function renderWeekday(weekday: number): ReactElement {
    const isSelected = days.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        label={formatWeekday(weekday, 'wide')}
        aria-checked={isSelected}
        onPress={() => onChange(xor(days, [weekday]).sort((first, second) => first - second))}
        style={[
          styles.weekday,
          isWrapped && styles.wrappedWeekday,
          isSelected && styles.selectedWeekday,
        ]}
      >
        <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {upperFirst(formatWeekday(weekday, 'short'))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {t('habits.editor.days')}
      </Text>
      <FieldError message={formatFieldError(t, fieldState.error)} />
      <View style={styles.weekdays}>{listWeekdays(firstWeekday).map(renderWeekday)}</View>
      <ChipRow>
        {SCHEDULE_PRESET_IDS.map((presetId) => (
          <Chip
            key={presetId}
            role="radio"
            label={t(`habits.schedule.${presetId}`)}
            isSelected={areWeekdaysEqual(DAYS_BY_PRESET_ID[presetId], days)}
            onPress={() => onChange(DAYS_BY_PRESET_ID[presetId])}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: WEEKDAY_GAP, marginBottom: spacing.xs },
  weekday: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrappedWeekday: { flexGrow: 0, flexBasis: '24%' },
  selectedWeekday: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
