import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import {
  advancePlayback,
  openEpisode,
  openEpisodeList,
  simulateDeviceEvent,
} from '../../../test/podcast';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';

const CONNECT_MESSAGE = 'Connect to play this episode';
let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function startDownload(): Promise<void> {
  await renderApp(device);
  await openEpisode(1);
  await pressButton('Download');
  await simulateDeviceEvent(() => device.downloadStorage.pendingDownload?.reportProgress(0.4));
}

function completeDownload(): Promise<void> {
  return simulateDeviceEvent(() => device.downloadStorage.pendingDownload?.completeDownload());
}

function setOnline(isOnline: boolean): Promise<void> {
  return simulateDeviceEvent(() => device.network.setOnline(isOnline));
}

describe('offline', () => {
  it('acceptance: asks for a connection for an episode that is not downloaded', async () => {
    device.network.setOnline(false);
    await renderApp(device);

    await openEpisode(1);

    expect(screen.getByText(CONNECT_MESSAGE)).toBeVisible();
  });

  it('acceptance: plays a downloaded episode', async () => {
    await startDownload();
    await completeDownload();
    await setOnline(false);

    await pressButton('Play');

    expect(device.audioPlayer).toMatchObject({
      isPlaying: true,
      source: { uri: 'file:///documents/episode-01.en.m4a' },
    });
    expect(screen.queryByText(CONNECT_MESSAGE)).toBeNull();
  });

  it('plays nothing when only another language is downloaded', async () => {
    device.downloadStorage.addFile('episode-01.es.m4a');
    device.network.setOnline(false);
    await renderApp(device);
    await openEpisode(1);

    await pressButton('Play');

    expect(device.audioPlayer.source).toBeNull();
  });
});

describe.each(['buffering', 'failed'] as const)(
  'network loss in mid-stream, reported as %s',
  (type) => {
    beforeEach(async () => {
      await renderApp(device);
      await openEpisode(1);
      await pressButton('Play');
      await advancePlayback(device, 90);
      jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
      await setOnline(false);
      await simulateDeviceEvent(() => device.audioPlayer.emitEvent({ type }));
    });

    it('asks for a connection', () => {
      expect(screen.getByText(CONNECT_MESSAGE)).toBeVisible();
    });

    it('announces the interruption to a screen reader', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(CONNECT_MESSAGE);
    });

    it('keeps the position', () => {
      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 90 });
    });

    it('asks for a connection in the mini-player', async () => {
      await pressButton('Back');

      expect(within(screen.getByTestId('mini-player')).getByText(CONNECT_MESSAGE)).toBeVisible();
    });
  },
);

describe('downloads', () => {
  it('requests the audio of the active language', async () => {
    await startDownload();

    expect(device.downloadStorage.pendingDownload?.url).toBe(
      `${device.apiBaseUrl}/episodes/episode-01/audio?language=en`,
    );
  });

  it('shows the progress and the size', async () => {
    await startDownload();

    expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({
      now: 40,
    });
    expect(screen.getByText('0.6 MB of 1.5 MB')).toBeVisible();
  });

  it('aborts a cancelled download without an error', async () => {
    await startDownload();

    await pressButton('Cancel download');

    expect(device.downloadStorage.pendingDownload).toBeNull();
    expect(screen.getByRole('button', { name: 'Download' })).toBeVisible();
  });

  it('completes through Retry after a failure at 40 percent', async () => {
    silenceWarnings();
    await startDownload();
    await simulateDeviceEvent(() =>
      device.downloadStorage.pendingDownload?.failDownload(new Error('ENOSPC')),
    );

    await pressButton('Retry');
    await completeDownload();

    expect(screen.getByText('Downloaded')).toBeVisible();
  });

  it('removes a download', async () => {
    await startDownload();
    await completeDownload();

    await pressButton('Remove download');

    expect(device.downloadStorage.listFiles()).toEqual([]);
  });

  it('reports a download that could not be removed', async () => {
    silenceWarnings();
    await startDownload();
    await completeDownload();
    jest.spyOn(device.downloadStorage, 'deleteFile').mockImplementation(() => {
      throw new Error('EACCES');
    });

    await pressButton('Remove download');

    expect(screen.getByText('The download couldn’t be removed. Try again.')).toBeVisible();
  });

  it('removes the download of another language from the list', async () => {
    const expectedFile = device.downloadStorage.addFile('episode-01.en.m4a');
    device.downloadStorage.addFile('episode-01.es.m4a');
    await renderApp(device);
    await openEpisodeList();

    await pressButton('Downloads, 3.0 MB');
    await pressButton(/^Remove download: .*Español$/);

    expect(device.downloadStorage.listFiles()).toEqual([expectedFile]);
  });

  it('plays a download after the documents path changes', async () => {
    await startDownload();
    await completeDownload();
    device.downloadStorage.directoryUri = 'file:///updated';

    await restartApp(device);
    await openEpisode(1);
    await pressButton('Play');

    expect(device.audioPlayer.source?.uri).toBe('file:///updated/episode-01.en.m4a');
  });

  it('deletes partial files at launch', async () => {
    await renderApp(device);

    expect(device.downloadStorage.deletePartialFiles).toHaveBeenCalledTimes(1);
  });
});
