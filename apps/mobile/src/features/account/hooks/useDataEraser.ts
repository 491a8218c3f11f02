import { useDependencies } from '../../../hooks/useDependencies';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { usePodcastReset } from '../../podcast/hooks/usePodcastReset';
import { DataEraser } from '../DataEraser';

export function useDataEraser(): DataEraser {
  return new DataEraser(useLocalStore(), useDependencies(), usePodcastReset());
}
