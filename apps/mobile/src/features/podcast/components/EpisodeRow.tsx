import type { Episode } from '@portico/content';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../navigation/routes';
import { iconSize, spacing } from '../../../theme';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { EpisodeArtwork } from '../artwork/EpisodeArtwork';
import { formatListeningTime } from '../formatListeningTime';
import { useEpisodePlayback } from '../hooks/useEpisodePlayback';
import { useListeningSummaryQuery } from '../hooks/useListeningSummaryQuery';
import { EpisodeProgressBar } from './EpisodeProgressBar';
import { PlayButton } from './PlayButton';

export function EpisodeRow({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const { requestAccess } = useContentAccess();
  const { isLocked, isDownloaded } = useEpisodePlayback(episode);
  const { isFinished, remainingMinutes } = useListeningSummaryQuery(episode);
  const numberText = t('podcast.episodeNumber', { number: episode.number });
  const details = [
    formatListeningTime(t, episode, remainingMinutes),
    isFinished && t('podcast.finished'),
    isLocked && t('subscription.premium'),
  ].filter(Boolean);
  const detailText = details.join(' · ');
  const label = [
    numberText,
    episode.title,
    ...details,
    isDownloaded && t('podcast.downloads.complete'),
  ]
    .filter(Boolean)
    .join(', ');

  function openEpisode(): void {
    requestAccess(episode, () => navigation.navigate('Episode', { episodeId: episode.id }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        label={label}
        onPress={openEpisode}
        style={[styles.fill, isCompact ? styles.stack : styles.row]}
      >
        <EpisodeArtwork episodeNumber={episode.number} size={72} />
        <View style={[styles.labels, !isCompact && styles.fill]}>
          <Text variant="overline" color="primaryText">
            {numberText}
          </Text>
          <Text variant="cardTitle">{episode.title}</Text>
          <View style={styles.details}>
            {isFinished && <Icon icon={CircleCheck} size={iconSize.sm} color="success" />}
            {isDownloaded && <Icon icon={CircleArrowDown} size={iconSize.sm} />}
            <Text variant="secondary" color="textSecondary" style={styles.fill}>
              {detailText}
            </Text>
          </View>
          {remainingMinutes !== null && <EpisodeProgressBar episode={episode} height={4} />}
        </View>
      </Touchable>
      <View style={isCompact && styles.cornerButton}>
        <PlayButton episode={episode} size="small" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  fill: { flex: 1 },
  labels: { gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 2 },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
});
