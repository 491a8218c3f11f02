import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { useSettings } from '../../../hooks/useSettings';
import {
  DEFAULT_REMINDER_TIMES,
  ReminderTimeRows,
  type ReminderTimes,
} from '../../settings/components/ReminderTimeRows';
import { STEP_ILLUSTRATION_SIZE, StepLayout, type StepProps } from './StepLayout';

export function ReminderStep({ onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [{ morningTime, eveningTime }, updateSettings] = useSettings();
  const hasSavedTimes = morningTime !== null || eveningTime !== null;
  const [times, setTimes] = useState<ReminderTimes>(
    hasSavedTimes ? { morningTime, eveningTime } : DEFAULT_REMINDER_TIMES,
  );

  function completeStep(selectedTimes: ReminderTimes): void {
    updateSettings(selectedTimes);
    onComplete();
  }

  return (
    <StepLayout
      gradient="morning"
      illustration={<Icon icon={Sunrise} size={STEP_ILLUSTRATION_SIZE} color="onAccent" />}
      title={t('onboarding.reminders.title')}
      message={t('onboarding.reminders.message')}
      actions={
        <>
          <Button label={t('common.continue')} onPress={() => completeStep(times)} />
          <Button
            variant="text"
            label={t('onboarding.reminders.skip')}
            onPress={() => completeStep({ morningTime: null, eveningTime: null })}
          />
        </>
      }
    >
      <ListGroup>
        <ReminderTimeRows
          times={times}
          onChange={(changes) => setTimes({ ...times, ...changes })}
        />
      </ListGroup>
    </StepLayout>
  );
}
