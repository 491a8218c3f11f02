import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setAppState } from '../../../test/appState';
import { insertEntriesForPoints } from '../../../test/builders/citadel';
import { advanceTime, flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { openPrinciple } from '../../../test/teachings';
import { markItemFinished, markItemUnfinished } from '../../db/completionRepository';
import { setDeviceValue } from '../../db/deviceValueRepository';
import * as openLocalStoreModule from '../../db/openLocalStore';
import { IS_ONBOARDED } from '../../db/settingsRepository';
import { LEVEL_CHECK_DEBOUNCE_MS } from './hooks/useLevelUp';

const NOTICE_TITLE = 'Level 2: The Stairway';
const EPISODE = { kind: 'episode', id: 'episode-01' } as const;

let device: TestDevice;
let openStoreSpy: jest.SpyInstance;

beforeEach(() => {
  device = createTestDevice();
  insertEntriesForPoints(device.store, 95);
  // The app shares `device.store`, so a test can commit from outside the UI, as playback does.
  openStoreSpy = jest.spyOn(openLocalStoreModule, 'openLocalStore').mockReturnValue(device.store);
});

afterEach(() => {
  openStoreSpy.mockRestore();
  jest.mocked(useReducedMotion).mockReturnValue(true);
});

async function waitForLevelCheck(): Promise<void> {
  await advanceTime(LEVEL_CHECK_DEBOUNCE_MS);
  await flushUpdates();
}

async function finishEpisode(): Promise<void> {
  markItemFinished(device.store, EPISODE);
  await waitForLevelCheck();
}

describe('level-up notice', () => {
  it('appears when an exercise reaches a new level', async () => {
    await renderApp(device);
    await openPrinciple('Practice');

    await pressControl('checkbox', /^Exercise 1,/);
    await waitForLevelCheck();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it.each([
    [0, true],
    [1, false],
  ])('animates %i structures when reduced motion is %s', async (expectedCount, isMotionReduced) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    await renderApp(device);

    await finishEpisode();

    expect(
      screen.queryAllByTestId('animated-structure', { includeHiddenElements: true }),
    ).toHaveLength(expectedCount);
  });

  it('does not repeat when the level is lost and regained after a restart', async () => {
    await renderApp(device);
    await finishEpisode();
    await pressButton('Continue');
    markItemUnfinished(device.store, EPISODE);
    await restartApp(device);

    await finishEpisode();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

describe('deferred level-up notice', () => {
  it('waits until the journal editor closes', async () => {
    await renderApp(device);
    await pressButton('Reflect');
    await finishEpisode();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();

    await pressButton('Back');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('waits until the app returns to the foreground', async () => {
    await renderApp(device);
    await setAppState('background');
    await finishEpisode();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();

    await setAppState('active');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('stays pending when the app is terminated in the background', async () => {
    await renderApp(device);
    await setAppState('background');
    await finishEpisode();

    await restartApp(device);
    await setAppState('active');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });
});

describe('suppressed level-up notice', () => {
  it('does not appear for the level found at launch', async () => {
    markItemFinished(device.store, { kind: 'book', id: 1 });
    await renderApp(device);

    await finishEpisode();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('does not appear during onboarding', async () => {
    setDeviceValue(device.store, IS_ONBOARDED, false);
    await renderApp(device);

    await finishEpisode();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('does not appear for a level reached on the import screen', async () => {
    await renderApp(device);
    await pressButton('Settings');
    await pressButton('Import or restore');

    await finishEpisode();
    await pressButton('Back');
    await waitForLevelCheck();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
