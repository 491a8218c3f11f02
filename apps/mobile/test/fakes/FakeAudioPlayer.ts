import type {
  AudioEvent,
  AudioEventListener,
  AudioPlayer,
  AudioSource,
} from '../../src/platform/audioPlayer';

const POSITION_UPDATE_INTERVAL_SEC = 0.5;

/** The position advances only through `advancePosition`, without timers, as it does in the background. */
export class FakeAudioPlayer implements AudioPlayer {
  source: AudioSource | null = null;
  positionSec = 0;
  rate = 1;
  isPlaying = false;
  private readonly listeners = new Set<AudioEventListener>();

  playSource(source: AudioSource, positionSec: number): void {
    this.source = source;
    this.positionSec = positionSec;
    this.resumePlayback();
  }

  unloadSource(): void {
    this.source = null;
    this.isPlaying = false;
  }

  resumePlayback(): void {
    this.emitEvent({ type: 'playing' });
  }

  pausePlayback(): void {
    this.emitEvent({ type: 'paused' });
  }

  seekToPosition(positionSec: number): void {
    this.positionSec = positionSec;
  }

  setRate(rate: number): void {
    this.rate = rate;
  }

  subscribeToEvents(listener: AudioEventListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Plays `durationSec` of the recording, or less if playback stops. */
  advancePosition(durationSec: number): void {
    const endSec = this.positionSec + durationSec;
    while (this.isPlaying && this.positionSec < endSec) {
      const stepSec = POSITION_UPDATE_INTERVAL_SEC * this.rate;
      this.positionSec = Math.min(this.positionSec + stepSec, endSec);
      this.emitEvent({ type: 'position', positionSec: this.positionSec });
    }
  }

  emitEvent(event: AudioEvent): void {
    if (event.type !== 'position') {
      this.isPlaying = event.type === 'playing';
    }
    this.listeners.forEach((listener) => listener(event));
  }
}
