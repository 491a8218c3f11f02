import { act } from '@testing-library/react-native';

import { flushUpdates } from './clock';
import type { TestDevice } from './createTestDevice';
import { openTab, pressButton } from './interactions';

export async function openEpisodeList(): Promise<void> {
  await openTab('Library');
  await openTab('Podcast');
}

export async function openEpisode(episodeNumber: number): Promise<void> {
  await openEpisodeList();
  await pressButton(new RegExp(`^Episode ${episodeNumber},`));
}

/** Runs `emitEvent`, which drives a fake, and lets the app respond. */
export async function simulateDeviceEvent(emitEvent: () => void): Promise<void> {
  act(emitEvent);
  await flushUpdates();
}

export function advancePlayback(device: TestDevice, durationSec: number): Promise<void> {
  return simulateDeviceEvent(() => device.audioPlayer.advancePosition(durationSec));
}
