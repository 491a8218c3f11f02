import upperFirst from 'lodash/upperFirst';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { PorticoMark } from '../components/PorticoMark';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { usePracticeStreakQuery } from '../features/today/hooks/usePracticeStreakQuery';
import { useToday } from '../hooks/useToday';
import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { useStackNavigation } from './routes';

// The header is fixed, so it grows less than the content that it would otherwise displace.
const MAX_FONT_SCALE = 1.2;

export function TabHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const streakDayCount = usePracticeStreakQuery(today);
  const streakColor = streakDayCount > 0 ? 'streak' : 'textSecondary';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <PorticoMark size={28} />
        <Text variant="wordmark" maxFontSizeMultiplier={1} style={styles.wordmark}>
          {t('common.appName')}
        </Text>
        <Touchable
          role="button"
          label={t('today.streak', { count: streakDayCount })}
          onPress={() => navigation.navigate('WeeklyReview')}
          style={styles.streak}
        >
          <Text variant="screenTitle" color={streakColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {streakDayCount}
          </Text>
          <Icon icon={Flame} color={streakColor} />
        </Touchable>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {upperFirst(formatDate(today, 'weekdayMonthDay'))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { flex: 1, marginLeft: spacing.sm },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
});
