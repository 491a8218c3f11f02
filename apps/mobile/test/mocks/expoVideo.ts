import { EventEmitter } from 'node:events';

/** Behaves as expo-video's native player, with the quirks of both platforms. */
export class MockVideoPlayer extends EventEmitter {
  source: unknown = null;
  currentTime = 0;
  playing = false;
  readonly release = jest.fn();
  private rate = 1;
  private readonly pendingReplacements: (() => void)[] = [];

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS this sets `AVPlayer.rate`, which starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.play();
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  replaceAsync(source: unknown): Promise<void> {
    this.source = source;
    return new Promise((resolve) => this.pendingReplacements.push(resolve));
  }

  /** Resolves the oldest `replaceAsync` call, even if a later one has superseded it. */
  async completeReplacement(): Promise<void> {
    this.currentTime = 0;
    this.pendingReplacements.shift()?.();
    await jest.advanceTimersByTimeAsync(0);
  }

  private setPlaying(isPlaying: boolean): void {
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emit('playingChange', { isPlaying });
    }
  }
}

export const createVideoPlayer = jest.fn(() => new MockVideoPlayer());
