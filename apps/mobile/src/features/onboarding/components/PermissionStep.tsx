import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useRequestNotificationPermission } from '../../reminders/hooks/useRequestNotificationPermission';
import { STEP_ILLUSTRATION_SIZE, StepLayout, type StepProps } from './StepLayout';

export function PermissionStep({ onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useRequestNotificationPermission();
  return (
    <StepLayout
      gradient="evening"
      illustration={<Icon icon={BellRing} size={STEP_ILLUSTRATION_SIZE} color="onAccent" />}
      title={t('onboarding.permission.title')}
      message={t('onboarding.permission.message')}
      actions={
        <>
          <Button
            label={t('onboarding.permission.allow')}
            onPress={() => void requestPermission().then(onComplete)}
          />
          <Button variant="text" label={t('common.notNow')} onPress={onComplete} />
        </>
      }
    />
  );
}
