import type { HabitDayStatus } from '@portico/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles, radius } from '../../../theme';

const ICONS_BY_STATUS: Partial<Record<HabitDayStatus, ComponentProps<typeof Icon>>> = {
  done: { icon: Check, color: 'onAccent' },
  missed: { icon: X, color: 'danger' },
  unscheduled: { icon: Minus, color: 'textSecondary' },
  paused: { icon: Pause, color: 'textSecondary' },
  beforeStart: { icon: Minus, color: 'textSecondary' },
};

/** Decorative: the enclosing element carries the status in its label. */
export function DayStatusMark({ status }: { status: HabitDayStatus }): ReactElement {
  const styles = useStyles();
  const iconProps = ICONS_BY_STATUS[status];
  return (
    <View style={[styles.mark, styles[status]]}>
      {iconProps && <Icon {...iconProps} size={14} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { backgroundColor: colors.primary },
  missed: { backgroundColor: colors.dangerTint },
  due: { borderWidth: 1.5, borderColor: colors.primaryText },
  upcoming: { borderWidth: 1.5, borderColor: colors.border },
  unscheduled: {},
  paused: {},
  beforeStart: {},
}));
