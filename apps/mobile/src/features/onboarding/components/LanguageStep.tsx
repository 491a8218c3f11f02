import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PorticoMark } from '../../../components/PorticoMark';
import { LanguageOptions } from '../../settings/components/LanguageOptions';
import { STEP_ILLUSTRATION_SIZE, StepLayout, type StepProps } from './StepLayout';

export function LanguageStep({ onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout
      gradient="quote"
      illustration={<PorticoMark size={STEP_ILLUSTRATION_SIZE} color="onAccent" />}
      title={t('onboarding.language.title')}
      message={t('onboarding.language.message')}
      actions={<Button label={t('common.continue')} onPress={onComplete} />}
    >
      <LanguageOptions />
    </StepLayout>
  );
}
