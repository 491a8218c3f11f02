import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackScreen } from '../../../components/StackScreen';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing } from '../../../theme';

interface SignInLayoutProps {
  illustration: ReactNode;
  heading: string;
  message: string;
  footnote: string;
  /** The form. */
  children: ReactNode;
}

export function SignInLayout({
  illustration,
  heading,
  message,
  footnote,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <StackScreen title={t('account.signIn.title')}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          {!isCompact && (
            <>
              <View style={styles.illustration}>{illustration}</View>
              <Text variant="sheetTitle" role="heading" align="center">
                {heading}
              </Text>
            </>
          )}
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        <Card>{children}</Card>
        <Text variant="secondary" color="textSecondary" align="center" style={styles.footnote}>
          {footnote}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, padding: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  footnote: { paddingHorizontal: spacing.sm },
});
