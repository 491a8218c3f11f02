import { useCallback } from 'react';

import { usePodcastServices } from './usePodcastServices';

/** Returns a function that unloads the player and deletes every download. Call it before erasing records. */
export function usePodcastReset(): () => void {
  const { playbackController, downloadManager } = usePodcastServices();
  return useCallback(() => {
    playbackController.closePlayer();
    downloadManager.removeAllDownloads();
  }, [downloadManager, playbackController]);
}
