import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** The number of characters that fit one of three tiles on the smallest phone. */
const MAX_FULL_SIZE_LENGTH = 5;

interface StatisticTileProps {
  icon: LucideIcon;
  value: string;
  label: string;
}

export function StatisticTile({ icon, value, label }: StatisticTileProps): ReactElement {
  const isLongValue = value.length > MAX_FULL_SIZE_LENGTH;
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Card style={[styles.tile, styles.card]}>
        <Icon icon={icon} />
        <Text variant={isLongValue ? 'sheetTitle' : 'statistic'}>{value}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {label}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
