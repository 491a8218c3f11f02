import { useCallback } from 'react';

import { logWarning } from '../../../logger';
import { usePodcastServices } from './usePodcastServices';

/** Returns a function that unloads the player and deletes every download. Call it before erasing records. */
export function usePodcastReset(): () => Promise<void> {
  const { playbackController, downloadManager } = usePodcastServices();
  return useCallback(() => {
    playbackController.closePlayer();
    try {
      downloadManager.removeAllDownloads();
    } catch (error) {
      // Downloads hold no personal data, so a failure here must not prevent erasing the records.
      logWarning('Deleting the downloads failed', error);
    }
    return Promise.resolve();
  }, [downloadManager, playbackController]);
}
