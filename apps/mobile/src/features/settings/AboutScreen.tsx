import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { GradientCard } from '../../components/GradientCard';
import { PorticoMark } from '../../components/PorticoMark';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useContent } from '../../hooks/useContent';
import { spacing } from '../../theme';

const SECTIONS = [
  { key: 'text', icon: BookOpen },
  { key: 'podcast', icon: Headphones },
  { key: 'privacy', icon: ShieldCheck },
  { key: 'care', icon: HeartHandshake },
  { key: 'credits', icon: ScrollText },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { manifest } = useContent();
  return (
    <StackScreen title={t('settings.about.title')}>
      <ScreenScrollView>
        <GradientCard gradient="quote" hasCornerCircles style={styles.introduction}>
          <PorticoMark size={56} color="onAccent" />
          <Text variant="wordmark" color="onAccent">
            {t('common.appName')}
          </Text>
          <Text color="onAccentSecondary" align="center">
            {t('settings.about.name')}
          </Text>
          <Text variant="caption" color="onAccentSecondary" align="center">
            {t('settings.about.version', {
              appVersion: Constants.expoConfig?.version,
              contentVersion: manifest.version,
            })}
          </Text>
        </GradientCard>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key} icon={icon} title={t(`settings.about.${key}.title`)}>
            <Text selectable>{t(`settings.about.${key}.body`)}</Text>
          </Card>
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', padding: spacing.xxl } });
