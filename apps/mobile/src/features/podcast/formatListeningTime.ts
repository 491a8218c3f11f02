import type { Episode } from '@portico/content';
import { roundPlaybackMinutes } from '@portico/core';
import type { TFunction } from 'i18next';

/** Formats `remainingMinutes`, or the duration of `episode` when it is null. */
export function formatListeningTime(
  t: TFunction,
  episode: Episode,
  remainingMinutes: number | null = null,
): string {
  return remainingMinutes === null
    ? t('podcast.duration', { minutes: roundPlaybackMinutes(episode.durationSec) })
    : t('podcast.remaining', { count: remainingMinutes });
}
