import type { Episode } from '@portico/content';
import type { Language } from '@portico/core';

import type { AudioSource } from '../../../platform/audioPlayer';

/** The recording of one episode in one language. */
export interface EpisodeTrack {
  episode: Episode;
  streamUrl: string;
  /** Identifies the track, and names its download. */
  fileName: string;
  metadata: AudioSource['metadata'];
}

/** AVPlayer detects the format of a local file by its extension. */
export function buildTrackFileName(episodeId: string, language: Language): string {
  return `${episodeId}.${language}.m4a`;
}
