import { isEndOfRecording, measurePlayedSec } from '@portico/core';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import clamp from 'lodash/clamp';
import { createStore } from 'zustand';

import type { LocalStore } from '../../../db/LocalStore';
import type { AudioEvent, AudioPlayer } from '../../../platform/audioPlayer';
import type { DownloadStorage } from '../../../platform/downloadStorage';
import type { EpisodeTrack } from './episodeTrack';
import {
  CLOSED_PLAYBACK_STATE,
  isPlaybackActive,
  type PlaybackState,
  type PlaybackStatus,
} from './playbackState';
import { ProgressRecorder } from './ProgressRecorder';

/** AVPlayer waits for a stalled stream indefinitely, without reporting an error. */
const LOADING_TIMEOUT_MS = 20_000;

interface PlaybackSession {
  track: EpisodeTrack;
  recorder: ProgressRecorder;
  /** Null while the audio player has no source. */
  sourceUri: string | null;
}

/**
 * Drives the one audio player. Progress and the sleep timer run on player events, because Android
 * suspends JavaScript timers in the background. Progress is unsaved only while `status` is `playing`.
 */
export class PlaybackController {
  readonly stateStore = createStore<PlaybackState>(() => CLOSED_PLAYBACK_STATE);
  private session: PlaybackSession | null = null;
  private loadingTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private rate = 1;

  constructor(
    private readonly store: LocalStore,
    private readonly audioPlayer: AudioPlayer,
    private readonly downloadStorage: DownloadStorage,
  ) {}

  /** Returns a function that unsubscribes and stops the audio. */
  connectPlayer(): () => void {
    const unsubscribers = [
      this.audioPlayer.subscribeToEvents((event) => this.handleAudioEvent(event)),
      this.store.subscribeToChanges(['episodeProgress'], () => this.adoptStoredPosition()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.discardSession();
    };
  }

  playTrack(track: EpisodeTrack): void {
    const session = this.findSession(track) ?? this.openSession(track);
    if (isEndOfRecording(session.recorder.positionSec, track.episode.durationSec)) {
      this.seekTrack(track, 0);
    }
    const uri = this.resolveSourceUri(track);
    // A playing source emits no second `playing` event, so `loading` would reach its timeout.
    if (uri === session.sourceUri && this.stateStore.getState().status === 'playing') {
      return;
    }
    this.setStatus('loading');
    if (uri === session.sourceUri) {
      this.audioPlayer.resumePlayback();
    } else {
      session.sourceUri = uri;
      this.audioPlayer.playSource({ uri, metadata: track.metadata }, session.recorder.positionSec);
    }
  }

  pausePlayback(): void {
    this.setStatus('paused');
    this.audioPlayer.pausePlayback();
  }

  /** For a track that is not in the player, this only stores the position. */
  seekTrack(track: EpisodeTrack, targetSec: number): void {
    const positionSec = clamp(targetSec, 0, track.episode.durationSec);
    const session = this.findSession(track);
    const recorder = session?.recorder ?? new ProgressRecorder(this.store, track.episode);
    recorder.recordSeek(positionSec);
    if (session) {
      this.movePlayhead(positionSec);
    }
  }

  /** Continues in `track`, which is the current episode in another language. */
  replaceTrack(track: EpisodeTrack): void {
    const wasActive = isPlaybackActive(this.stateStore.getState().status);
    this.openSession(track);
    if (wasActive) {
      this.playTrack(track);
    } else {
      this.unloadAudio('paused');
    }
  }

  /** Keeps the track in the mini-player, but removes it from the lock screen. */
  unloadAudio(status: 'paused' | 'ended' | 'failed'): void {
    if (this.session) {
      this.session.sourceUri = null;
      this.audioPlayer.unloadSource();
      this.setStatus(status);
    }
  }

  closePlayer(): void {
    this.session?.recorder.saveProgress();
    this.discardSession();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.audioPlayer.setRate(rate);
  }

  setSleepTimer(durationMinutes: number | null): void {
    const sleepTimer =
      durationMinutes === null
        ? null
        : { durationMinutes, remainingSec: minutesToSeconds(durationMinutes) };
    this.stateStore.setState({ sleepTimer });
  }

  private findSession(track: EpisodeTrack): PlaybackSession | null {
    return this.session?.track.fileName === track.fileName ? this.session : null;
  }

  private openSession(track: EpisodeTrack): PlaybackSession {
    this.session?.recorder.saveProgress();
    const recorder = new ProgressRecorder(this.store, track.episode);
    this.session = { track, recorder, sourceUri: null };
    this.stateStore.setState({ track, positionSec: recorder.positionSec });
    return this.session;
  }

  private discardSession(): void {
    clearTimeout(this.loadingTimeoutId);
    this.session = null;
    this.audioPlayer.unloadSource();
    this.stateStore.setState(CLOSED_PLAYBACK_STATE);
  }

  private resolveSourceUri(track: EpisodeTrack): string {
    return this.downloadStorage.findFileUri(track.fileName) ?? track.streamUrl;
  }

  private movePlayhead(positionSec: number): void {
    this.stateStore.setState({ positionSec });
    this.audioPlayer.seekToPosition(positionSec);
  }

  private setStatus(status: PlaybackStatus): void {
    this.session?.recorder.saveProgress();
    clearTimeout(this.loadingTimeoutId);
    if (status === 'loading') {
      this.loadingTimeoutId = setTimeout(() => this.unloadAudio('failed'), LOADING_TIMEOUT_MS);
    }
    this.stateStore.setState({ status });
  }

  /** Moves a player that is not playing to a position from sync or from a restored backup. */
  private adoptStoredPosition(): void {
    const recorder = this.session?.recorder;
    if (this.stateStore.getState().status !== 'playing' && recorder?.reloadPosition()) {
      this.movePlayhead(recorder.positionSec);
    }
  }

  private handleAudioEvent(event: AudioEvent): void {
    const { session } = this;
    if (!session?.sourceUri) {
      return;
    }
    switch (event.type) {
      case 'position':
        return this.handlePosition(session, event.positionSec);
      case 'playing':
      case 'paused':
        return this.setStatus(event.type);
      case 'buffering':
      case 'failed':
        return this.handleInterruption(session, event.type);
      case 'ended':
        this.unloadAudio('ended');
        this.seekTrack(session.track, 0);
        return this.setSleepTimer(null);
    }
  }

  private handleInterruption(session: PlaybackSession, cause: 'buffering' | 'failed'): void {
    const isActive = isPlaybackActive(this.stateStore.getState().status);
    // The URI changes when the track's download completes or is removed during playback.
    if (isActive && this.resolveSourceUri(session.track) !== session.sourceUri) {
      this.playTrack(session.track);
    } else if (cause === 'failed') {
      this.unloadAudio('failed');
    } else if (isActive) {
      this.setStatus('loading');
    }
  }

  private handlePosition({ recorder }: PlaybackSession, positionSec: number): void {
    // Android also reports the position of a paused player.
    if (this.stateStore.getState().status === 'playing') {
      const playedSec = measurePlayedSec(recorder.positionSec, positionSec);
      recorder.recordPlayback(positionSec, playedSec);
      this.stateStore.setState({ positionSec });
      this.advanceSleepTimer(playedSec / this.rate);
    }
  }

  private advanceSleepTimer(elapsedSec: number): void {
    const { sleepTimer } = this.stateStore.getState();
    if (!sleepTimer) {
      return;
    }
    const remainingSec = sleepTimer.remainingSec - elapsedSec;
    if (remainingSec > 0) {
      this.stateStore.setState({ sleepTimer: { ...sleepTimer, remainingSec } });
    } else {
      this.setSleepTimer(null);
      this.pausePlayback();
    }
  }
}
