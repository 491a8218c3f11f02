import { addCalendarDays, type CalendarDate } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, radius, spacing } from '../theme';
import { Text } from './Text';

interface TimelineHeadingProps {
  date: CalendarDate;
  today: CalendarDate;
}

export function TimelineHeading({ date, today }: TimelineHeadingProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const relativeName = {
    [today]: t('common.today'),
    [addCalendarDays(today, -1)]: t('common.yesterday'),
  }[date];
  return (
    <View style={styles.heading}>
      <View style={styles.dot} />
      <Text variant="label" role="heading" style={styles.date}>
        {relativeName
          ? `${relativeName} · ${formatDate(date, 'long')}`
          : upperFirst(formatDate(date, 'full'))}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.primary },
  date: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
