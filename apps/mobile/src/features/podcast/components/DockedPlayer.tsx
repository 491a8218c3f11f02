import type { ReactElement } from 'react';

import { useCurrentEpisode } from '../hooks/useCurrentEpisode';
import { MiniPlayer } from './MiniPlayer';

export function DockedPlayer(): ReactElement | null {
  const episode = useCurrentEpisode();
  return episode ? <MiniPlayer episode={episode} /> : null;
}
