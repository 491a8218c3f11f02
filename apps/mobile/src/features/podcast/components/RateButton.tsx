import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackRate } from '../hooks/usePlaybackRate';
import { PlayerOptionButton } from './PlayerOptionButton';

export function RateButton(): ReactElement {
  const { t } = useTranslation();
  const { rate, selectNextRate } = usePlaybackRate();
  return (
    <PlayerOptionButton
      label={t('podcast.player.rateLabel', { rate })}
      content={t('podcast.player.rate', { rate })}
      isHighlighted={rate !== 1}
      onPress={selectNextRate}
    />
  );
}
