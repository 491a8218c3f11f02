import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { PorticoMark } from '../../../components/PorticoMark';
import { Text } from '../../../components/Text';
import { createThemedStyles, spacing } from '../../../theme';

interface LockCoverProps {
  isLocked: boolean;
  onUnlockPress: () => void;
}

export function LockCover({ isLocked, onUnlockPress }: LockCoverProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <PorticoMark size={88} />
      {isLocked && (
        <>
          <Text variant="screenTitle" role="heading" align="center">
            {t('appLock.locked')}
          </Text>
          <Button
            icon={LockOpen}
            label={t('appLock.unlock')}
            onPress={onUnlockPress}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
  button: { minWidth: 200 },
}));
