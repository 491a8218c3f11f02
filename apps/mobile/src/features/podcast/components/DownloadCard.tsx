import type { Episode } from '@portico/content';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { RowLayout } from '../../../components/RowLayout';
import { Touchable } from '../../../components/Touchable';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { useDownloadRemoval } from '../hooks/useDownloadRemoval';
import { useEpisodeTrack } from '../hooks/useEpisodeTrack';
import { useDownloads, usePodcastServices } from '../hooks/usePodcastServices';
import { DownloadStatus } from './DownloadStatus';

/** The download of a locked episode can be cancelled or removed, but not started. */
export function DownloadCard({ episode }: { episode: Episode }): ReactElement | null {
  const { t } = useTranslation();
  const { downloadManager } = usePodcastServices();
  const { canAccess } = useContentAccess();
  const removeDownload = useDownloadRemoval();
  const track = useEpisodeTrack(episode);
  const download = useDownloads((downloads) => downloads[track.fileName]);

  function startDownload(): void {
    void downloadManager.downloadTrack(track);
  }

  if (download && download.status !== 'failed') {
    return (
      <ListGroup>
        <DownloadStatus download={download} onRemove={() => removeDownload(track.fileName)} />
      </ListGroup>
    );
  }
  if (!canAccess(episode)) {
    return null;
  }
  if (download?.status === 'failed') {
    return (
      <Notice
        tone="danger"
        title={t('podcast.downloads.failedTitle')}
        message={t('podcast.downloads.failedMessage')}
        action={{ label: t('common.retry'), onPress: startDownload }}
      />
    );
  }
  const title = t('podcast.downloads.start');
  return (
    <ListGroup>
      <Touchable role="button" label={title} onPress={startDownload}>
        <RowLayout icon={Download} title={title} description={t('podcast.downloads.startHelp')} />
      </Touchable>
    </ListGroup>
  );
}
