import { screen, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { resumeAppAt } from '../../../test/appState';
import { getEpisode, insertEpisodeProgress } from '../../../test/builders/episode';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { grantPremium } from '../../../test/grantPremium';
import { pressButton } from '../../../test/interactions';
import { advancePlayback, openEpisode, openEpisodeList } from '../../../test/podcast';
import { renderApp } from '../../../test/renderApp';
import { getEpisodeProgress } from '../../db/episodeProgressRepository';

const episode = getEpisode(3);
let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
  device.downloadStorage.addFile('episode-03.en.m4a');
});

describe('free user', () => {
  it('has episodes 3 to 12 locked', async () => {
    await renderApp(device);

    await openEpisodeList();

    const lockedNumbers = range(1, 13).filter((number) =>
      screen.queryByLabelText(`Unlock ${getEpisode(number).title}`),
    );
    expect(lockedNumbers).toEqual(range(3, 13));
  });

  it('gets the paywall instead of the Episode screen', async () => {
    await renderApp(device);

    await openEpisode(3);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeVisible();
    expect(screen.queryByText(episode.lesson, { includeHiddenElements: true })).toBeNull();
  });

  it('cannot play a premium episode from Continue listening', async () => {
    insertEpisodeProgress(device.store, episode.id, 120);
    await renderApp(device);

    await pressButton(`Unlock ${episode.title}`);

    expect(device.audioPlayer.source).toBeNull();
  });

  it('resumes the requested episode after a purchase', async () => {
    insertEpisodeProgress(device.store, episode.id, 120);
    await renderApp(device);

    await pressButton(`Unlock ${episode.title}`);
    await pressButton('Buy');

    expect(device.audioPlayer).toMatchObject({ isPlaying: true, positionSec: 120 });
  });
});

describe('premium lapse during playback', () => {
  beforeEach(async () => {
    await grantPremium(device);
    await renderApp(device);
    await openEpisode(3);
    await pressButton('Play');
    await advancePlayback(device, 50);
    await resumeAppAt('2028-02-01T09:00:00Z');
  });

  it('unloads the audio', () => {
    expect(device.audioPlayer.source).toBeNull();
  });

  it('keeps the position', () => {
    expect(getEpisodeProgress(device.store, episode).positionSec).toBe(50);
  });

  it('removes the player, the lesson and the transcript from the Episode screen', () => {
    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Play|Transcript)$/ })).toBeNull();
    expect(screen.queryByText(episode.lesson)).toBeNull();
  });

  it('locks the mini-player', async () => {
    await pressButton('Back');

    const miniPlayer = within(screen.getByTestId('mini-player'));
    expect(miniPlayer.getByRole('button', { name: `Unlock ${episode.title}` })).toBeVisible();
  });

  it('allows removing the download', async () => {
    await pressButton('Remove download');

    expect(device.downloadStorage.listFiles()).toEqual([]);
  });

  it('offers no new download', async () => {
    await pressButton('Remove download');

    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });
});
