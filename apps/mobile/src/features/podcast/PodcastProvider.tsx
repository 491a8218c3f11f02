import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../../hooks/useDependencies';
import { useLocalStore } from '../../hooks/useLocalStore';
import { CurrentTrackObserver } from './components/CurrentTrackObserver';
import { usePlaybackRate } from './hooks/usePlaybackRate';
import { PodcastContext } from './hooks/usePodcastServices';
import { DownloadManager } from './services/DownloadManager';
import { PlaybackController } from './services/PlaybackController';

/** Owns playback and downloads, which continue after their screen closes. */
export function PodcastProvider({ children }: PropsWithChildren): ReactElement {
  const store = useLocalStore();
  const { audioPlayer, downloadStorage } = useDependencies();
  const [services] = useState(() => ({
    playbackController: new PlaybackController(store, audioPlayer, downloadStorage),
    downloadManager: new DownloadManager(downloadStorage),
  }));
  const { playbackController, downloadManager } = services;
  const track = useStore(playbackController.stateStore, (state) => state.track);
  const { rate } = usePlaybackRate();

  useEffect(() => playbackController.connectPlayer(), [playbackController]);
  useEffect(() => playbackController.setRate(rate), [playbackController, rate]);
  useEffect(() => downloadManager.loadDownloads(), [downloadManager]);

  return (
    <PodcastContext value={services}>
      {children}
      {track && <CurrentTrackObserver track={track} />}
    </PodcastContext>
  );
}
