import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_COLORS = { info: 'primaryText', warning: 'warning', danger: 'danger' } as const;

interface NoticeProps {
  tone: keyof typeof TONE_COLORS;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** A tinted banner. A screen reader announces one whose `tone` is `danger`. */
export function Notice({
  tone,
  title,
  message,
  icon = CircleAlert,
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        <Text variant="button" color={color}>
          {title}
        </Text>
        {message !== undefined && <Text variant="secondary">{message}</Text>}
        {action && (
          <Touchable
            role="button"
            label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="button" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.banner,
  },
  info: { backgroundColor: colors.primaryTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
