import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { buildEpisodeTrack } from '../../../../test/builders/episode';
import { createTestDevice, type TestDevice } from '../../../../test/createTestDevice';
import { DownloadManager } from '../services/DownloadManager';
import { PlaybackController } from '../services/PlaybackController';
import { usePodcastReset } from './usePodcastReset';
import { PodcastContext } from './usePodcastServices';

describe('usePodcastReset', () => {
  let device: TestDevice;
  let resetPodcast: () => void;

  beforeEach(() => {
    device = createTestDevice();
    const { store, audioPlayer, downloadStorage } = device;
    const track = buildEpisodeTrack();
    const services = {
      playbackController: new PlaybackController(store, audioPlayer, downloadStorage),
      downloadManager: new DownloadManager(downloadStorage),
    };
    downloadStorage.addFile(track.fileName);
    services.downloadManager.loadDownloads();
    services.playbackController.playTrack(track);
    resetPodcast = renderHook(usePodcastReset, {
      wrapper: ({ children }: PropsWithChildren) => (
        <PodcastContext value={services}>{children}</PodcastContext>
      ),
    }).result.current;
  });

  it('unloads the player', () => {
    resetPodcast();

    expect(device.audioPlayer.source).toBeNull();
  });

  it('deletes the downloads', () => {
    resetPodcast();

    expect(device.downloadStorage.listFiles()).toEqual([]);
  });
});
