import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { EmptyMessage } from './EmptyMessage';

interface ErrorFallbackProps {
  kind: 'unexpected' | 'database';
  onRetry: () => void;
}

export function ErrorFallback({ kind, onRetry }: ErrorFallbackProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyMessage
          icon={TriangleAlert}
          title={t(`common.errors.${kind}.title`)}
          message={t(`common.errors.${kind}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
