import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { GradientCard } from '../../../components/GradientCard';
import { Text } from '../../../components/Text';
import { IS_SESSION_EXPIRED } from '../../../db/accountRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useStackNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isSessionExpired] = useDeviceValue(IS_SESSION_EXPIRED);
  const variant = isSessionExpired ? 'expired' : 'guest';
  return (
    <GradientCard gradient="citadel" hasCornerCircles>
      <Text variant="cardTitle" color="onAccent" role="heading">
        {t(`account.${variant}.title`)}
      </Text>
      <Text variant="secondary" color="onAccentSecondary">
        {t(`account.${variant}.message`)}
      </Text>
      <Button
        variant="inverse"
        label={t('account.signIn.title')}
        style={styles.button}
        onPress={() => navigation.navigate('SignIn')}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xs } });
