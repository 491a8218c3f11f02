import type { Episode } from '@portico/content';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEpisodePlayback } from '../hooks/useEpisodePlayback';

export function PlaybackNotice({ episode }: { episode: Episode }): ReactElement | null {
  const { t } = useTranslation();
  const { status, needsConnection, togglePlayback } = useEpisodePlayback(episode);
  const isInterrupted = needsConnection && (status === 'loading' || status === 'failed');
  useAnnouncement(isInterrupted ? t('podcast.offline.title') : undefined);

  if (needsConnection) {
    const hasBuffer = status === 'playing' || status === 'paused';
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t('podcast.offline.title')}
        message={t(hasBuffer ? 'podcast.offline.bufferedMessage' : 'podcast.offline.message')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        title={t('podcast.player.failedTitle')}
        message={t('podcast.player.failedMessage')}
        action={{ label: t('common.retry'), onPress: togglePlayback }}
      />
    );
  }
  return null;
}
