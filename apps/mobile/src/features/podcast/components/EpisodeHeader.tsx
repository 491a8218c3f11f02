import type { Episode } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { EpisodeArtwork } from '../artwork/EpisodeArtwork';
import { formatListeningTime } from '../formatListeningTime';
import { useListeningSummaryQuery } from '../hooks/useListeningSummaryQuery';

const MAX_ARTWORK_SIZE = 200;
/** Keeps the play button in view on a small phone. */
const MAX_ARTWORK_HEIGHT_RATIO = 0.26;

export function EpisodeHeader({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isFinished } = useListeningSummaryQuery(episode);
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, Math.round(height * MAX_ARTWORK_HEIGHT_RATIO));
  const details = [
    t('common.book', { book: episode.bookId }),
    formatListeningTime(t, episode),
    isFinished && t('podcast.finished'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.header}>
      <EpisodeArtwork episodeNumber={episode.number} size={artworkSize} />
      <Text
        variant="wordmark"
        role="heading"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {episode.title}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
});
