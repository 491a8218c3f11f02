import type { CalendarDate } from '@portico/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, MIN_TOUCH_TARGET, radius } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  plain: 'textSecondary',
  filled: 'onAccent',
  tinted: 'primaryText',
  missed: 'danger',
} as const;

export interface CalendarDayState {
  appearance: keyof typeof TEXT_COLORS;
  /** Read by a screen reader after the date. */
  description?: string;
  onPress?: () => void;
}

interface CalendarDayProps extends CalendarDayState {
  date: CalendarDate;
  isToday: boolean;
}

export function CalendarDay({
  date,
  isToday,
  appearance,
  description,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const label = [formatDate(date, 'full'), description].filter(Boolean).join(', ');
  const cell = (
    <View style={[styles.cell, styles[appearance], isToday && styles.today]}>
      <Text
        variant="label"
        color={TEXT_COLORS[appearance]}
        maxFontSizeMultiplier={1.5}
        style={appearance === 'missed' && styles.missedNumber}
      >
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable role="button" label={label} onPress={onPress} style={styles.target}>
      {cell}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.target}>
      {cell}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: MIN_TOUCH_TARGET, minWidth: 0, padding: 2 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.badge },
  plain: {},
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  missed: { backgroundColor: colors.dangerTint },
  missedNumber: { textDecorationLine: 'line-through' },
  today: { borderWidth: 2, borderColor: colors.text },
}));
