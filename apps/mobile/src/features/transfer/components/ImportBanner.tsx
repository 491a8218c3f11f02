import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { type GradientName, spacing } from '../../../theme';

interface ImportBannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  gradient?: GradientName;
  children?: ReactNode;
}

/** The heading of an import step. A screen reader announces it, because steps share one route. */
export function ImportBanner({
  icon,
  title,
  message,
  gradient = 'quote',
  children,
}: ImportBannerProps): ReactElement {
  useAnnouncement(title);
  return (
    <GradientCard gradient={gradient} hasCornerCircles style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={icon} color="onAccent" size={40} />
        <Text variant="screenTitle" role="heading" color="onAccent" align="center">
          {title}
        </Text>
        <Text color="onAccentSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  message: { alignSelf: 'stretch' },
});
