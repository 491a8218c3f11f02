import type { EpisodeTrack } from './episodeTrack';

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlaybackState {
  /** Null while the player is closed. */
  track: EpisodeTrack | null;
  status: PlaybackStatus;
  positionSec: number;
  sleepTimer: { durationMinutes: number; remainingSec: number } | null;
}

export const CLOSED_PLAYBACK_STATE: PlaybackState = {
  track: null,
  status: 'paused',
  positionSec: 0,
  sleepTimer: null,
};

/** Returns whether audio is playing, or will play once it has loaded. */
export function isPlaybackActive(status: PlaybackStatus | null): boolean {
  return status === 'playing' || status === 'loading';
}
