import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { useResumableEpisodeQuery } from '../hooks/useResumableEpisodeQuery';
import { EpisodeRow } from './EpisodeRow';

export function ContinueListeningCard(): ReactElement | null {
  const { t } = useTranslation();
  const episode = useResumableEpisodeQuery();
  if (!episode) {
    return null;
  }
  return (
    <Card icon={Headphones} title={t('podcast.continueListening')}>
      <EpisodeRow episode={episode} />
    </Card>
  );
}
