import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { logWarning } from '../../../logger';
import { usePodcastServices } from './usePodcastServices';

/** Returns a function that cancels or deletes a download, and shows a failure as a toast. */
export function useDownloadRemoval(): (fileName: string) => void {
  const { t } = useTranslation();
  const { downloadManager } = usePodcastServices();
  return (fileName) => {
    try {
      downloadManager.removeDownload(fileName);
    } catch (error) {
      logWarning(`Deleting ${fileName} failed`, error);
      showToast({ message: t('podcast.downloads.removeFailed') });
    }
  };
}
