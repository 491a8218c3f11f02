import { PLAYBACK_SKIP_SEC } from '@portico/core';
import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';

import { logWarning } from '../logger';

const POSITION_UPDATE_INTERVAL_SEC = 0.5;
const SEEK_TOLERANCE_SEC = 2;
const MAX_STALE_UPDATE_COUNT = 4;

export interface AudioSource {
  uri: string;
  /** Shown on the lock screen. */
  metadata: { title: string; artist: string };
}

/** The lock screen, a phone call and the network cause events as well as the app's own calls. */
export type AudioEvent =
  | { type: 'playing' | 'paused' | 'buffering' | 'ended' | 'failed' }
  | { type: 'position'; positionSec: number };

export type AudioEventListener = (event: AudioEvent) => void;

export interface AudioPlayer {
  /** Replaces the source and plays it from `positionSec`. The previous source emits no more events. */
  playSource: (source: AudioSource, positionSec: number) => void;
  /** Stops playback and removes the lock-screen controls. Required after `ended` and `failed`. */
  unloadSource: () => void;
  resumePlayback: () => void;
  pausePlayback: () => void;
  seekToPosition: (positionSec: number) => void;
  /** Applies to later sources too, and does not start a paused player. */
  setRate: (rate: number) => void;
  /** Returns an unsubscriber. Removing the last listener can stop playback. */
  subscribeToEvents: (listener: AudioEventListener) => () => void;
}

class ExpoAudioPlayer implements AudioPlayer {
  private readonly listeners = new Set<AudioEventListener>();
  /** Created at first use, because it starts Android's playback service. */
  private player: VideoPlayer | null = null;
  /** `player`, but null while it has no source or the previous one. */
  private loadedPlayer: VideoPlayer | null = null;
  private loadId = 0;
  private nativeStatus: VideoPlayerStatus = 'idle';
  private pendingSeek: { positionSec: number; staleUpdateCount: number } | null = null;
  private shouldPlay = false;
  private rate = 1;

  playSource(source: AudioSource, positionSec: number): void {
    this.player ??= this.createPlayer();
    void this.replaceSource(this.player, source);
    this.seekToPosition(positionSec);
    this.resumePlayback();
  }

  unloadSource(): void {
    if (this.player) {
      void this.replaceSource(this.player, null);
    }
  }

  resumePlayback(): void {
    this.shouldPlay = true;
    if (this.loadedPlayer) {
      this.loadedPlayer.playbackRate = this.rate;
      this.loadedPlayer.play();
    }
  }

  pausePlayback(): void {
    this.shouldPlay = false;
    this.loadedPlayer?.pause();
  }

  seekToPosition(positionSec: number): void {
    this.pendingSeek = { positionSec, staleUpdateCount: 0 };
    if (this.loadedPlayer) {
      this.loadedPlayer.currentTime = positionSec;
    }
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.applyRateIfPlaying();
  }

  subscribeToEvents(listener: AudioEventListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        this.releasePlayer();
      }
    };
  }

  private createPlayer(): VideoPlayer {
    const player = createVideoPlayer(null, {
      seekBackwardIncrement: PLAYBACK_SKIP_SEC,
      seekForwardIncrement: PLAYBACK_SKIP_SEC,
    });
    player.audioMixingMode = 'doNotMix';
    player.staysActiveInBackground = true;
    player.keepScreenOnWhilePlaying = false;
    player.preservesPitch = true;
    player.addListener('statusChange', ({ status }) => {
      this.nativeStatus = status;
      if (status === 'error') {
        this.emitEvent({ type: 'failed' });
      }
    });
    player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying));
    player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime));
    player.addListener('playToEnd', () => this.emitEvent({ type: 'ended' }));
    return player;
  }

  /**
   * Removing the app from Android's recent apps unmounts it and ends the player's media session, but
   * the process can survive. Only a new player gets a session, which background playback requires.
   */
  private releasePlayer(): void {
    this.loadId += 1;
    this.loadedPlayer = null;
    this.player?.release();
    this.player = null;
  }

  /** `replaceAsync` also resolves when a later call supersedes it, which `loadId` detects. */
  private async replaceSource(player: VideoPlayer, source: AudioSource | null): Promise<void> {
    this.loadId += 1;
    const { loadId } = this;
    this.loadedPlayer = null;
    this.nativeStatus = 'loading';
    player.pause();
    player.showNowPlayingNotification = source !== null;
    player.timeUpdateEventInterval = source ? POSITION_UPDATE_INTERVAL_SEC : 0;
    let hasFailed = false;
    try {
      await player.replaceAsync(source);
    } catch (error) {
      logWarning('Replacing the audio source failed', error);
      hasFailed = true;
    }
    if (source && loadId === this.loadId) {
      this.handleSourceReplaced(player, hasFailed);
    }
  }

  /** Applies the commands that arrived while the source was being replaced. */
  private handleSourceReplaced(player: VideoPlayer, hasFailed: boolean): void {
    this.loadedPlayer = player;
    if (hasFailed || this.nativeStatus === 'error') {
      this.emitEvent({ type: 'failed' });
      return;
    }
    if (this.pendingSeek) {
      this.seekToPosition(this.pendingSeek.positionSec);
    }
    if (this.shouldPlay) {
      this.resumePlayback();
    }
  }

  /** On iOS, setting `playbackRate` starts a paused player. */
  private applyRateIfPlaying(): void {
    if (this.loadedPlayer?.playing && this.loadedPlayer.playbackRate !== this.rate) {
      this.loadedPlayer.playbackRate = this.rate;
    }
  }

  /** An empty buffer also clears `isPlaying`, after `statusChange` has reported `loading`. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying) {
      this.applyRateIfPlaying();
      this.emitEvent({ type: 'playing' });
    } else {
      this.emitEvent({ type: this.nativeStatus === 'loading' ? 'buffering' : 'paused' });
    }
  }

  private handleTimeUpdate(positionSec: number): void {
    // iOS reports NaN until the item is ready.
    if (!this.loadedPlayer || !Number.isFinite(positionSec)) {
      return;
    }
    // Seeks are asynchronous, so the first updates after one can carry the previous position.
    if (
      this.pendingSeek &&
      Math.abs(positionSec - this.pendingSeek.positionSec) > SEEK_TOLERANCE_SEC &&
      this.pendingSeek.staleUpdateCount < MAX_STALE_UPDATE_COUNT
    ) {
      this.pendingSeek.staleUpdateCount += 1;
      return;
    }
    this.pendingSeek = null;
    this.emitEvent({ type: 'position', positionSec });
  }

  private emitEvent(event: AudioEvent): void {
    if (this.loadedPlayer) {
      this.listeners.forEach((listener) => listener(event));
    }
  }
}

export function createExpoAudioPlayer(): AudioPlayer {
  return new ExpoAudioPlayer();
}
