import { splitParagraphs } from '@portico/content';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { getEpisode, insertEpisodeProgress } from '../../../test/builders/episode';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import {
  advancePlayback,
  openEpisode,
  openEpisodeList,
  simulateDeviceEvent,
} from '../../../test/podcast';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getEpisodeProgress } from '../../db/episodeProgressRepository';
import { getRecord } from '../../db/recordRepository';
import { journalEntries } from '../../db/schema/journal';

const episode = getEpisode(1);
const otherEpisode = getEpisode(2);
let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function launchEpisodeScreen(): Promise<void> {
  await renderApp(device);
  await openEpisode(1);
}

async function playEpisode(durationSec: number): Promise<void> {
  await launchEpisodeScreen();
  await pressButton('Play');
  await advancePlayback(device, durationSec);
}

async function fireScrubberEvent(eventName: string, valueSec: number): Promise<void> {
  const scrubber = screen.getByTestId('scrubber', { includeHiddenElements: true });
  await simulateDeviceEvent(() => {
    fireEvent(scrubber, eventName, valueSec);
  });
}

describe('Episode screen', () => {
  it('streams from the API with lock-screen metadata', async () => {
    await playEpisode(0);

    expect(device.audioPlayer.source).toEqual({
      uri: `${device.apiBaseUrl}/episodes/episode-01/audio?language=en`,
      metadata: { title: episode.title, artist: 'Portico · Episode 1' },
    });
  });

  it('pauses', async () => {
    await playEpisode(10);

    await pressButton('Pause');

    expect(device.audioPlayer.isPlaying).toBe(false);
  });

  it.each([
    ['Back 15 seconds', 25],
    ['Forward 15 seconds', 55],
  ])('seeks from 40 s with "%s"', async (label, expectedSec) => {
    await playEpisode(40);

    await pressButton(label);

    expect(device.audioPlayer.positionSec).toBe(expectedSec);
  });

  it('shows the dragged position while playback advances', async () => {
    await playEpisode(10);

    await fireScrubberEvent('slidingStart', 10);
    await fireScrubberEvent('valueChange', 125);
    await advancePlayback(device, 2);

    expect(screen.getByText('2:05', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('seeks when the scrubber is released', async () => {
    await playEpisode(10);

    await fireScrubberEvent('slidingComplete', 125);

    expect(device.audioPlayer.positionSec).toBe(125);
  });

  it('seeks with the increment action of a screen reader', async () => {
    await playEpisode(10);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(device.audioPlayer.positionSec).toBe(25);
  });

  it('cycles through the rates', async () => {
    await launchEpisodeScreen();
    const rates = [];

    for (const label of ['Speed, 1×', 'Speed, 1.5×', 'Speed, 2×']) {
      await pressButton(label);
      rates.push(device.audioPlayer.rate);
    }

    expect(rates).toEqual([1.5, 2, 1]);
  });

  it('counts down the selected sleep timer', async () => {
    await playEpisode(0);

    await pressButton('Sleep timer');
    await pressControl('radio', '2 minutes');
    await advancePlayback(device, 30);

    expect(screen.getByRole('button', { name: 'Sleep timer, 1:30 left' })).toBeVisible();
  });

  it('retries a failed stream from its position', async () => {
    await playEpisode(50);
    await simulateDeviceEvent(() => device.audioPlayer.emitEvent({ type: 'failed' }));

    await pressButton('Retry');

    expect(device.audioPlayer).toMatchObject({ isPlaying: true, positionSec: 50 });
  });

  it('discloses the synthetic voice', async () => {
    await launchEpisodeScreen();

    expect(screen.getByText('Narrated by a synthetic voice')).toBeVisible();
  });

  it('shows the transcript and its sources offline', async () => {
    device.network.setOnline(false);
    await launchEpisodeScreen();

    await pressButton('Transcript');

    for (const text of [...splitParagraphs(episode.transcript), ...episode.sources]) {
      expect(screen.getAllByText(text).at(-1)).toBeVisible();
    }
  });

  it('saves an answer to the question as a prompt entry', async () => {
    await launchEpisodeScreen();

    await pressButton('Write about this');
    await enterText('Your entry', 'My first editor.');
    await pressButton('Save');

    expect(device.store.database.select().from(journalEntries).all()).toMatchObject([
      {
        type: 'prompt',
        promptSource: { kind: 'episode', id: episode.id },
        promptText: episode.question,
      },
    ]);
  });

  it('does not disturb playback when another episode is opened and scrubbed', async () => {
    await playEpisode(50);

    await pressButton(/^Episode 2,/);
    await fireScrubberEvent('slidingComplete', 125);

    expect(getEpisodeProgress(device.store, otherEpisode).positionSec).toBe(125);
    expect(device.audioPlayer).toMatchObject({ isPlaying: true, positionSec: 50 });
  });
});

describe('resume', () => {
  it('resumes at 200 s after switching episodes at 200 s without pausing', async () => {
    // Starting at 1 s puts 200 s between two periodic saves.
    insertEpisodeProgress(device.store, episode.id, 1);
    await renderApp(device);
    await openEpisodeList();
    await pressButton(`Play ${episode.title}`);
    await advancePlayback(device, 199);

    await pressButton(`Play ${otherEpisode.title}`);
    await advancePlayback(device, 30);
    await pressButton(`Play ${episode.title}`);

    expect(device.audioPlayer.positionSec).toBe(200);
  });

  it('continues from Today within 5 s of where the app was terminated', async () => {
    await playEpisode(103.5);

    await restartApp(device);
    await pressButton(`Play ${episode.title}`);

    expect(device.audioPlayer).toMatchObject({ isPlaying: true, positionSec: 100 });
  });

  it('shows the stored position before playback', async () => {
    insertEpisodeProgress(device.store, episode.id, 120);

    await launchEpisodeScreen();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 120 });
  });

  it('does not write a position when an episode is only opened', async () => {
    insertEpisodeProgress(device.store, episode.id, 120);
    const expectedRecord = getRecord(device.store, 'episodeProgress', episode.id);

    await launchEpisodeScreen();
    await pressButton('Back');

    expect(getRecord(device.store, 'episodeProgress', episode.id)).toEqual(expectedRecord);
  });

  it('continues at the same fraction of the recording after a language change', async () => {
    const spanishEpisode = getEpisode(1, 'es');
    await playEpisode(episode.durationSec / 2);
    await pressButton('Back');

    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Español');

    expect(device.audioPlayer.source?.uri).toBe(device.apiBaseUrl + spanishEpisode.audioUrl);
    expect(device.audioPlayer.positionSec).toBeCloseTo(spanishEpisode.durationSec / 2);
  });
});

describe('after the end of an episode', () => {
  beforeEach(async () => {
    await playEpisode(episode.durationSec);
    await simulateDeviceEvent(() => device.audioPlayer.emitEvent({ type: 'ended' }));
    await pressButton('Back');
  });

  it('marks it as finished in the list', () => {
    expect(screen.getByRole('button', { name: /^Episode 1,.*Finished$/ })).toBeVisible();
  });

  it('shows no Continue listening card', async () => {
    await openTab('Today');

    expect(screen.queryByText('Continue listening')).toBeNull();
  });

  it('leads from the mini-player to the question', async () => {
    await pressButton(/Answer its question$/);

    expect(screen.getByText(episode.question)).toBeVisible();
  });
});

describe('mini-player', () => {
  beforeEach(async () => {
    await playEpisode(50);
    await pressButton('Back');
    await openTab('Journal');
  });

  it('shows the playing episode on another tab', () => {
    expect(within(screen.getByTestId('mini-player')).getByText(episode.title)).toBeVisible();
    expect(device.audioPlayer.isPlaying).toBe(true);
  });

  it('reflects a pause from the lock screen', async () => {
    await simulateDeviceEvent(() => device.audioPlayer.emitEvent({ type: 'paused' }));

    expect(screen.getByRole('button', { name: `Play ${episode.title}` })).toBeVisible();
  });

  it('unloads the audio when closed', async () => {
    await pressButton('Close player');

    expect(screen.queryByTestId('mini-player')).toBeNull();
    expect(device.audioPlayer.source).toBeNull();
  });
});
