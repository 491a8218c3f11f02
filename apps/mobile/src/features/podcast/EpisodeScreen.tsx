import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { useContent } from '../../hooks/useContent';
import type { RouteProps } from '../../navigation/routes';
import { LockedContentCard } from '../subscription/components/LockedContentCard';
import { useContentAccess } from '../subscription/hooks/useContentAccess';
import { DownloadCard } from './components/DownloadCard';
import { EpisodeHeader } from './components/EpisodeHeader';
import { EpisodeReflection } from './components/EpisodeReflection';
import { EpisodeRow } from './components/EpisodeRow';
import { PlaybackNotice } from './components/PlaybackNotice';
import { PlayerControls } from './components/PlayerControls';
import { TranscriptCard } from './components/TranscriptCard';

export function EpisodeScreen({ route }: RouteProps<'Episode'>): ReactElement {
  const { t } = useTranslation();
  const { canAccess } = useContentAccess();
  const { episodes, episodesById } = useContent();
  const episode = episodesById.get(route.params.episodeId);

  if (!episode) {
    return (
      <StackScreen title={t('podcast.unknown.screenTitle')}>
        <ScreenScrollView>
          <EmptyMessage
            icon={Headphones}
            title={t('podcast.unknown.title')}
            message={t('podcast.unknown.message')}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  const nextEpisode = episodes.find(({ number }) => number === episode.number + 1);
  return (
    <StackScreen title={t('podcast.episodeNumber', { number: episode.number })}>
      {/* The next episode opens in this route, and the key resets the scroll offset. */}
      <ScreenScrollView key={episode.id}>
        <EpisodeHeader episode={episode} />
        {canAccess(episode) ? (
          <>
            <PlaybackNotice episode={episode} />
            <PlayerControls episode={episode} />
            <DownloadCard episode={episode} />
            <EpisodeReflection episode={episode} />
            <TranscriptCard episode={episode} />
          </>
        ) : (
          <>
            <LockedContentCard item={episode} message={t('podcast.lockedMessage')} />
            <DownloadCard episode={episode} />
          </>
        )}
        {nextEpisode && (
          <Card icon={Headphones} title={t('podcast.nextEpisode')}>
            <EpisodeRow episode={nextEpisode} />
          </Card>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
