import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { ImportBanner } from './ImportBanner';

interface ImportProgressStepProps {
  fraction: number;
  onStop: () => void;
}

export function ImportProgressStep({ fraction, onStop }: ImportProgressStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <ImportBanner
        icon={Import}
        title={t('transfer.progress.title')}
        message={t('transfer.progress.message')}
      >
        <ProgressBar isOnGradient label={t('transfer.progress.title')} fraction={fraction} />
      </ImportBanner>
      <Button variant="outline" label={t('transfer.progress.stop')} onPress={onStop} />
    </ScreenScrollView>
  );
}
