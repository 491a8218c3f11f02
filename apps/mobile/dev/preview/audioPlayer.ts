import { logWarning } from '../../src/logger';
import type { AudioPlayer } from '../../src/platform/audioPlayer';

const EVENT_TYPES_BY_MEDIA_EVENT = {
  playing: 'playing',
  pause: 'paused',
  waiting: 'buffering',
  ended: 'ended',
  error: 'failed',
} as const;

/** Plays through an audio element, which is in the document so that browser tests can inspect it. */
export function createPreviewAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());

  function resumePlayback(): void {
    audio.play().catch((error: DOMException) => {
      // A pause or a new source aborts a pending play request.
      if (error.name !== 'AbortError') {
        logWarning('Starting the audio element failed', error);
      }
    });
  }

  return {
    playSource: ({ uri, metadata }, positionSec) => {
      navigator.mediaSession.metadata = new MediaMetadata(metadata);
      audio.src = uri;
      audio.currentTime = positionSec;
      resumePlayback();
    },
    unloadSource: () => {
      audio.removeAttribute('src');
      audio.load();
    },
    resumePlayback,
    pausePlayback: () => audio.pause(),
    seekToPosition: (positionSec) => {
      audio.currentTime = positionSec;
    },
    setRate: (rate) => {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    subscribeToEvents: (listener) => {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      for (const [mediaEvent, type] of Object.entries(EVENT_TYPES_BY_MEDIA_EVENT)) {
        audio.addEventListener(mediaEvent, () => listener({ type }), options);
      }
      audio.addEventListener(
        'timeupdate',
        () => listener({ type: 'position', positionSec: audio.currentTime }),
        options,
      );
      return () => controller.abort();
    },
  };
}
