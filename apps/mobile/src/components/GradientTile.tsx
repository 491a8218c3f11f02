import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GradientName, iconSize, spacing } from '../theme';
import { GradientCard } from './GradientCard';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface GradientTileProps {
  gradient: GradientName;
  icon: LucideIcon;
  title: string;
  description: string;
  isDone?: boolean;
  onPress: () => void;
}

export function GradientTile({
  gradient,
  icon,
  title,
  description,
  isDone = false,
  onPress,
}: GradientTileProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={`${title}, ${description}`}
      onPress={onPress}
      style={styles.tile}
    >
      <GradientCard gradient={gradient} style={[styles.tile, styles.card]}>
        <View style={styles.icons}>
          <Icon icon={icon} size={iconSize.lg} color="onAccent" />
          {isDone && <Icon icon={CircleCheck} size={iconSize.lg} color="onAccent" />}
        </View>
        <Text variant="button" color="onAccent">
          {title}
        </Text>
        <Text variant="secondary" color="onAccentSecondary">
          {description}
        </Text>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { gap: 2 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
