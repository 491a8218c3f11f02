import { buildEpisodeTrack, insertEpisodeProgress } from '../../../../test/builders/episode';
import { createTestStore } from '../../../../test/database';
import { FakeAudioPlayer } from '../../../../test/fakes/FakeAudioPlayer';
import { FakeDownloadStorage } from '../../../../test/fakes/FakeDownloadStorage';
import { silenceWarnings } from '../../../../test/silenceWarnings';
import { isItemFinished } from '../../../db/completionRepository';
import { getEpisodeProgress } from '../../../db/episodeProgressRepository';
import type { LocalStore } from '../../../db/LocalStore';
import { getRecord } from '../../../db/recordRepository';
import { PlaybackController } from './PlaybackController';

const track = buildEpisodeTrack({ durationSec: 400 });
const { episode } = track;

let store: LocalStore;
let player: FakeAudioPlayer;
let storage: FakeDownloadStorage;
let controller: PlaybackController;

/** Plays `track` in a new process, which shares only the database and the files. */
function launchController(): void {
  player = new FakeAudioPlayer();
  controller = new PlaybackController(store, player, storage);
  controller.connectPlayer();
  controller.playTrack(track);
}

function isEpisodeFinished(): boolean {
  return isItemFinished(store, { kind: 'episode', id: episode.id });
}

beforeEach(() => {
  store = createTestStore();
  storage = new FakeDownloadStorage();
  launchController();
});

describe('position', () => {
  it.each([1, 1.5, 2])('is never more than 5 s ahead of the database at rate %d', (rate) => {
    controller.setRate(rate);

    while (player.positionSec < 60) {
      player.advancePosition(rate / 2);

      expect(player.positionSec - getEpisodeProgress(store, episode).positionSec).toBeLessThan(5);
    }
  });

  it('is saved when the lock screen pauses', () => {
    player.advancePosition(10.5);

    player.emitEvent({ type: 'paused' });

    expect(getEpisodeProgress(store, episode).positionSec).toBe(10.5);
  });

  it.each([
    [-15, 0],
    [415, 400],
  ])('clamps a seek to %d s to %d s', (targetSec, expectedSec) => {
    controller.seekTrack(track, targetSec);

    expect(player.positionSec).toBe(expectedSec);
  });

  it('restarts from 0 when played at the end', () => {
    controller.pausePlayback();
    controller.seekTrack(track, 400);

    controller.playTrack(track);

    expect(player).toMatchObject({ positionSec: 0, isPlaying: true });
  });

  it('moves a paused player to a synced position', () => {
    player.advancePosition(50);
    controller.pausePlayback();

    insertEpisodeProgress(store, episode.id, 300);

    expect(player.positionSec).toBe(300);
  });

  it('does not let a stale paused player overwrite a synced position', () => {
    player.advancePosition(50);
    controller.pausePlayback();
    insertEpisodeProgress(store, episode.id, 300);
    const expectedRecord = getRecord(store, 'episodeProgress', episode.id);

    player.emitEvent({ type: 'position', positionSec: 50 });
    controller.closePlayer();

    expect(getRecord(store, 'episodeProgress', episode.id)).toEqual(expectedRecord);
  });

  it('loses no progress to a failed write', () => {
    silenceWarnings();
    jest.spyOn(store, 'runTransaction').mockImplementationOnce(() => {
      throw new Error('SQLITE_FULL');
    });

    player.advancePosition(10);
    controller.pausePlayback();

    expect(getEpisodeProgress(store, episode)).toMatchObject({ positionSec: 10, playedSec: 10 });
  });
});

describe('completion', () => {
  it.each([
    { secondSessionSec: 159, expected: false },
    { secondSessionSec: 159.5, expected: true },
  ])(
    'is $expected after 200.5 s and $secondSessionSec s of 400 s',
    ({ secondSessionSec, expected }) => {
      player.advancePosition(200.5);
      controller.pausePlayback();

      launchController();
      player.advancePosition(secondSessionSec);
      controller.pausePlayback();

      expect(isEpisodeFinished()).toBe(expected);
    },
  );

  it('counts the seconds played here after sync applies a record with fewer', () => {
    player.advancePosition(200);
    controller.pausePlayback();
    insertEpisodeProgress(store, episode.id, 10);

    controller.seekTrack(track, 200);
    controller.playTrack(track);
    player.advancePosition(200);

    expect(isEpisodeFinished()).toBe(true);
  });

  it('is not reached by scrubbing to the end', () => {
    controller.seekTrack(track, 390);
    player.advancePosition(10);
    player.emitEvent({ type: 'ended' });

    expect(isEpisodeFinished()).toBe(false);
  });

  it('is not reached by seeking from the lock screen', () => {
    player.seekToPosition(390);
    player.advancePosition(10);
    player.emitEvent({ type: 'ended' });

    expect(isEpisodeFinished()).toBe(false);
  });

  it('counts seconds of audio at rate 2', () => {
    controller.setRate(2);

    player.advancePosition(360);

    expect(isEpisodeFinished()).toBe(true);
  });

  it('is kept during a replay', () => {
    player.advancePosition(400);
    player.emitEvent({ type: 'ended' });

    controller.playTrack(track);
    player.advancePosition(20);

    expect(getEpisodeProgress(store, episode).positionSec).toBe(20);
    expect(isEpisodeFinished()).toBe(true);
  });
});

describe('interruption', () => {
  it('fails a stream that buffers for 20 s', () => {
    player.emitEvent({ type: 'buffering' });

    jest.advanceTimersByTime(20_000);

    expect(controller.stateStore.getState().status).toBe('failed');
  });

  it('cancels the timeout when the stream recovers', () => {
    player.emitEvent({ type: 'buffering' });
    player.emitEvent({ type: 'playing' });

    jest.advanceTimersByTime(20_000);

    expect(controller.stateStore.getState().status).toBe('playing');
  });

  it('does not time out after a second request to play the playing track', () => {
    // The native player emits `playing` only on a change.
    jest.spyOn(player, 'resumePlayback').mockImplementation();

    controller.playTrack(track);
    jest.advanceTimersByTime(20_000);

    expect(controller.stateStore.getState().status).toBe('playing');
  });

  it('switches a stalled stream to a download that has completed since', () => {
    player.advancePosition(50);
    storage.addFile(track.fileName);

    player.emitEvent({ type: 'buffering' });

    expect(player).toMatchObject({
      source: { uri: storage.findFileUri(track.fileName) },
      positionSec: 50,
      isPlaying: true,
    });
  });
});

describe('sleep timer', () => {
  it.each([
    [1, 60],
    [2, 120],
  ])('pauses after one minute at rate %d without JavaScript timers', (rate, expectedSec) => {
    controller.setRate(rate);
    controller.setSleepTimer(1);

    player.advancePosition(300);

    expect(player).toMatchObject({ isPlaying: false, positionSec: expectedSec });
  });

  it('is cleared at the end of the episode', () => {
    controller.setSleepTimer(5);

    player.emitEvent({ type: 'ended' });

    expect(controller.stateStore.getState().sleepTimer).toBeNull();
  });
});
