import { secondsInMinute } from 'date-fns/constants';

export const PLAYBACK_SKIP_SEC = 15;

/** Formats 65.9 as "1:05". */
export function formatPlaybackTime(timeSec: number): string {
  const minutes = Math.floor(timeSec / secondsInMinute);
  const seconds = Math.floor(timeSec % secondsInMinute);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Rounds to the nearest minute, with a minimum of 1. */
export function roundPlaybackMinutes(timeSec: number): number {
  return Math.max(1, Math.round(timeSec / secondsInMinute));
}
