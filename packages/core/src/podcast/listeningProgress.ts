const FINISHED_FRACTION = 0.9;

/** Position updates are at most 1 s apart at 2× speed, so a longer step is a seek. */
const MAX_PLAYBACK_STEP_SEC = 3;

/** A position this close to the start or the end counts as the start or the end. */
const BOUNDARY_TOLERANCE_SEC = 1;

interface ListeningTimes {
  positionSec: number;
  playedSec: number;
}

/** Fractional seconds within a recording that lasts `durationSec`. */
export interface ListeningProgress extends ListeningTimes {
  durationSec: number;
}

/** Returns the seconds of audio played between two consecutive position updates: 0 for a seek. */
export function measurePlayedSec(previousPositionSec: number, positionSec: number): number {
  const stepSec = positionSec - previousPositionSec;
  return stepSec > 0 && stepSec <= MAX_PLAYBACK_STEP_SEC ? stepSec : 0;
}

/** Returns the integer fields of an `episodeProgress` record. */
export function truncateListeningProgress(progress: ListeningProgress): ListeningTimes {
  return {
    positionSec: Math.floor(progress.positionSec),
    playedSec: Math.floor(progress.playedSec),
  };
}

function isSourceOfRecord(progress: ListeningProgress, record: ListeningTimes): boolean {
  const { positionSec, playedSec } = truncateListeningProgress(progress);
  return positionSec === record.positionSec && playedSec === record.playedSec;
}

/** Converts between two recordings of an episode, whose durations differ by language. */
function scaleProgress(progress: ListeningProgress, durationSec: number): ListeningProgress {
  const scale = durationSec / progress.durationSec;
  return {
    positionSec: Math.min(progress.positionSec * scale, durationSec),
    playedSec: progress.playedSec * scale,
    durationSec,
  };
}

/**
 * Returns the progress of `record` in a recording of `durationSec`. If the record was truncated
 * from `localProgress`, that supplies the fractions and the scale. The seconds of any other record
 * apply unscaled, and never lower the `playedSec` that this device has reached.
 */
export function resolveListeningProgress(
  record: ListeningTimes,
  localProgress: ListeningProgress | undefined,
  durationSec: number,
): ListeningProgress {
  if (localProgress && isSourceOfRecord(localProgress, record)) {
    return scaleProgress(localProgress, durationSec);
  }
  const localPlayedSec = localProgress ? scaleProgress(localProgress, durationSec).playedSec : 0;
  return {
    positionSec: Math.min(record.positionSec, durationSec),
    playedSec: Math.max(record.playedSec, localPlayedSec),
    durationSec,
  };
}

export function isListeningComplete({ playedSec, durationSec }: ListeningProgress): boolean {
  return playedSec >= durationSec * FINISHED_FRACTION;
}

export function isEndOfRecording(positionSec: number, durationSec: number): boolean {
  return positionSec >= durationSec - BOUNDARY_TOLERANCE_SEC;
}

/** A finished episode is resumable during a replay, but not for its closing seconds. */
export function isListeningResumable(
  { positionSec, durationSec }: ListeningProgress,
  isFinished: boolean,
): boolean {
  const hasEnded = isFinished
    ? positionSec >= durationSec * FINISHED_FRACTION
    : isEndOfRecording(positionSec, durationSec);
  return positionSec >= BOUNDARY_TOLERANCE_SEC && !hasEnded;
}
