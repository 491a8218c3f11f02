import type { Principle } from '@portico/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { useExerciseProgress } from '../hooks/useExerciseProgress';
import { PRINCIPLE_APPEARANCES } from '../principleAppearances';

export function PrincipleCard({ principle }: { principle: Principle }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const progress = useExerciseProgress(principle);
  const { icon, gradient } = PRINCIPLE_APPEARANCES[principle.id];
  return (
    <Touchable
      role="button"
      label={`${principle.title}, ${progress.label}`}
      accessibilityHint={principle.summary}
      onPress={() => navigation.navigate('Principle', { principleId: principle.id })}
    >
      <GradientCard gradient={gradient} hasCornerCircles>
        <View style={styles.icons}>
          <View style={styles.badge}>
            <Icon icon={icon} size={iconSize.lg} color="onAccent" />
          </View>
          <Icon icon={ChevronRight} color="onAccent" />
        </View>
        <Text variant="wordmark" color="onAccent">
          {principle.title}
        </Text>
        <Text color="onAccentSecondary">{principle.summary}</Text>
        <View aria-hidden style={styles.progress}>
          <ProgressBar {...progress} isOnGradient />
          <Text variant="caption" color="onAccent">
            {progress.label}
          </Text>
        </View>
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: { padding: spacing.sm, borderRadius: radius.button, backgroundColor: colors.accentPanel },
  progress: { gap: spacing.sm, marginTop: spacing.xs },
}));
