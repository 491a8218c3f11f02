import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IS_ONBOARDED } from '../../../db/settingsRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useStackNavigation } from '../../../navigation/routes';
import { STEP_ILLUSTRATION_SIZE, StepLayout } from './StepLayout';

export function AccountChoice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [, setIsOnboarded] = useDeviceValue(IS_ONBOARDED);
  return (
    <StepLayout
      gradient="citadel"
      illustration={<Icon icon={NotebookPen} size={STEP_ILLUSTRATION_SIZE} color="onAccent" />}
      title={t('onboarding.account.title')}
      message={t('onboarding.account.message')}
      actions={
        <>
          <Button
            label={t('onboarding.account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="outline"
            label={t('onboarding.account.guest')}
            onPress={() => setIsOnboarded(true)}
          />
        </>
      }
    />
  );
}
