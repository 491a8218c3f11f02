import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createThemedStyles, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  /** Rendered at the end of the header: a pill `Button`, or `IconButton`s. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen above the tabs: the top safe area and a header with Back. */
export function StackScreen({ title, actions, children }: StackScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleLineCount = useIsCompactLayout() ? 1 : 2;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="screenTitle"
          role="heading"
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
}));
