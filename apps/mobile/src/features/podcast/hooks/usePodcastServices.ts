import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { DownloadManager, DownloadsByFileName } from '../services/DownloadManager';
import type { PlaybackController } from '../services/PlaybackController';
import type { PlaybackState } from '../services/playbackState';

interface PodcastServices {
  playbackController: PlaybackController;
  downloadManager: DownloadManager;
}

export const PodcastContext = createContext<PodcastServices | null>(null);

export function usePodcastServices(): PodcastServices {
  return useRequiredContext(PodcastContext, 'PodcastContext');
}

/** Re-renders only when the selected value changes. The state changes twice a second during playback. */
export function usePlaybackState<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(usePodcastServices().playbackController.stateStore, selectValue);
}

export function useDownloads<Value>(selectValue: (downloads: DownloadsByFileName) => Value): Value {
  return useStore(usePodcastServices().downloadManager.stateStore, selectValue);
}
