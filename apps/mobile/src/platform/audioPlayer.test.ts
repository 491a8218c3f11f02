import { createVideoPlayer, MockVideoPlayer } from '../../test/mocks/expoVideo';
import { silenceWarnings } from '../../test/silenceWarnings';
import { type AudioEvent, type AudioPlayer, createExpoAudioPlayer } from './audioPlayer';

jest.mock('expo-video', () => jest.requireActual<object>('../../test/mocks/expoVideo'));

const SOURCE = { uri: 'file:///first.m4a', metadata: { title: 'First', artist: 'Portico' } };
const OTHER_SOURCE = { ...SOURCE, uri: 'file:///second.m4a' };

describe('createExpoAudioPlayer', () => {
  let nativePlayer: MockVideoPlayer;
  let player: AudioPlayer;
  let events: AudioEvent[];
  let unsubscribe: () => void;

  beforeEach(() => {
    nativePlayer = new MockVideoPlayer();
    createVideoPlayer.mockReset().mockReturnValue(nativePlayer);
    player = createExpoAudioPlayer();
    events = [];
    unsubscribe = player.subscribeToEvents((event) => events.push(event));
  });

  async function startPlayback(positionSec = 0): Promise<void> {
    player.playSource(SOURCE, positionSec);
    await nativePlayer.completeReplacement();
    nativePlayer.emit('statusChange', { status: 'readyToPlay' });
    events = [];
  }

  function emitTimeUpdates(...positionsSec: number[]): void {
    positionsSec.forEach((currentTime) => nativePlayer.emit('timeUpdate', { currentTime }));
  }

  it('creates no native player before the first source', () => {
    player.setRate(2);
    player.unloadSource();

    expect(createVideoPlayer).not.toHaveBeenCalled();
  });

  it('configures background playback with lock-screen metadata', async () => {
    await startPlayback();

    expect(nativePlayer).toMatchObject({
      source: SOURCE,
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
      audioMixingMode: 'doNotMix',
      keepScreenOnWhilePlaying: false,
    });
  });

  it('plays from positionSec once the source is replaced', async () => {
    await startPlayback(200);

    expect(nativePlayer).toMatchObject({ currentTime: 200, playing: true });
  });

  it('stays paused when paused during a replacement', async () => {
    player.playSource(SOURCE, 0);
    player.pausePlayback();
    await nativePlayer.completeReplacement();

    expect(nativePlayer.playing).toBe(false);
  });

  it('does not play a superseded source', async () => {
    player.playSource(SOURCE, 0);
    player.playSource(OTHER_SOURCE, 0);
    await nativePlayer.completeReplacement();

    expect(nativePlayer.playing).toBe(false);
  });

  it('emits no event of the previous source during a replacement', async () => {
    await startPlayback(200);

    player.playSource(OTHER_SOURCE, 0);
    emitTimeUpdates(200.5);

    expect(events).toEqual([]);
  });

  it('does not start a paused player when the rate changes', async () => {
    await startPlayback();
    player.pausePlayback();

    player.setRate(2);

    expect(nativePlayer.playing).toBe(false);
  });

  it('applies a deferred rate, at the original pitch, when the lock screen resumes', async () => {
    await startPlayback();
    player.pausePlayback();
    player.setRate(2);

    nativePlayer.play();

    expect(nativePlayer).toMatchObject({ playbackRate: 2, preservesPitch: true });
  });

  it('drops position updates from before a seek', async () => {
    await startPlayback(200);

    emitTimeUpdates(NaN, 0, 200.5);

    expect(events).toEqual([{ type: 'position', positionSec: 200.5 }]);
  });

  it('resumes position updates when a seek never reaches its target', async () => {
    await startPlayback(200);

    emitTimeUpdates(10, 10.5, 11, 11.5, 12);

    expect(events).toEqual([{ type: 'position', positionSec: 12 }]);
  });

  it.each([
    ['readyToPlay', 'paused'],
    ['loading', 'buffering'],
  ])('reports a stop with status %s as %s', async (status, expectedType) => {
    await startPlayback();

    nativePlayer.emit('statusChange', { status });
    nativePlayer.emit('playingChange', { isPlaying: false });

    expect(events).toEqual([{ type: expectedType }]);
  });

  it('reports an error during playback', async () => {
    await startPlayback();

    nativePlayer.emit('statusChange', { status: 'error' });

    expect(events).toEqual([{ type: 'failed' }]);
  });

  it('reports an error that precedes the resolution of replaceAsync', async () => {
    player.playSource(SOURCE, 0);

    nativePlayer.emit('statusChange', { status: 'error' });
    await nativePlayer.completeReplacement();

    expect(events).toEqual([{ type: 'failed' }]);
  });

  it('reports a rejected replaceAsync', async () => {
    silenceWarnings();
    jest.spyOn(nativePlayer, 'replaceAsync').mockRejectedValue(new Error('Invalid source'));

    player.playSource(SOURCE, 0);
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toEqual([{ type: 'failed' }]);
  });

  it('reports the end of the source', async () => {
    await startPlayback();

    nativePlayer.emit('playToEnd');

    expect(events).toEqual([{ type: 'ended' }]);
  });

  it('ignores the playToEnd that Android emits for an unloaded player', async () => {
    await startPlayback();

    player.unloadSource();
    await nativePlayer.completeReplacement();
    nativePlayer.emit('playToEnd');

    expect(events).toEqual([]);
  });

  it('removes the lock-screen controls and stops time updates on unload', async () => {
    await startPlayback();

    player.unloadSource();

    expect(nativePlayer).toMatchObject({
      source: null,
      showNowPlayingNotification: false,
      timeUpdateEventInterval: 0,
    });
  });

  it('releases the native player when the last listener unsubscribes', async () => {
    await startPlayback();

    unsubscribe();

    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  it('creates a new native player for a source after the release', async () => {
    await startPlayback();
    unsubscribe();

    await startPlayback();

    expect(createVideoPlayer).toHaveBeenCalledTimes(2);
  });

  it('does not start a player that was released while it loaded', async () => {
    player.playSource(SOURCE, 0);
    unsubscribe();

    await nativePlayer.completeReplacement();

    expect(nativePlayer.playing).toBe(false);
  });
});
