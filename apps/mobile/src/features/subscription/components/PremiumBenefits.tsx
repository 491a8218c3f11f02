import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

const BENEFITS = [
  { id: 'books', icon: BookOpen },
  { id: 'episodes', icon: Headphones },
  { id: 'teachings', icon: ScrollText },
] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard gradient="quote" hasCornerCircles>
      <Text variant="wordmark" color="onAccent">
        {t('subscription.headline')}
      </Text>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} style={styles.row}>
          <Icon icon={icon} color="onAccent" />
          <Text color="onAccentSecondary" style={styles.label}>
            {t(`subscription.benefits.${id}`)}
          </Text>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
