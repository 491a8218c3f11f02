import type { Episode } from '@portico/content';

import { getEpisodeProgress, saveEpisodeProgress } from '../../../db/episodeProgressRepository';
import type { LocalStore } from '../../../db/LocalStore';
import { logWarning } from '../../../logger';

/** With position updates at most 1 s apart, a terminated app loses less than 5 s. */
const SAVE_INTERVAL_SEC = 4;

/** Buffers the progress of one episode. It writes only changes, so it never repeats a stale position. */
export class ProgressRecorder {
  positionSec = 0;
  private savedPositionSec = 0;
  private unsavedPlayedSec = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly episode: Episode,
  ) {
    this.reloadPosition();
  }

  /** Adopts the stored position, and returns whether it differs from `positionSec`. */
  reloadPosition(): boolean {
    const { positionSec } = getEpisodeProgress(this.store, this.episode);
    const hasChanged = positionSec !== this.positionSec;
    this.positionSec = positionSec;
    this.savedPositionSec = positionSec;
    return hasChanged;
  }

  recordPlayback(positionSec: number, playedSec: number): void {
    this.positionSec = positionSec;
    this.unsavedPlayedSec += playedSec;
    if (Math.abs(positionSec - this.savedPositionSec) >= SAVE_INTERVAL_SEC) {
      this.saveProgress();
    }
  }

  recordSeek(positionSec: number): void {
    this.positionSec = positionSec;
    this.saveProgress();
  }

  /** A failed write does not interrupt playback, and the next save includes its progress. */
  saveProgress(): void {
    const { positionSec, unsavedPlayedSec: addedPlayedSec } = this;
    if (positionSec === this.savedPositionSec && addedPlayedSec === 0) {
      return;
    }
    try {
      saveEpisodeProgress(this.store, this.episode, { positionSec, addedPlayedSec });
      this.savedPositionSec = positionSec;
      this.unsavedPlayedSec = 0;
    } catch (error) {
      logWarning(`Saving the progress of ${this.episode.id} failed`, error);
    }
  }
}
