import type { Episode } from '@portico/content';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, spacing } from '../../../theme';
import { EpisodeArtwork } from '../artwork/EpisodeArtwork';
import { usePlaybackCaption } from '../hooks/usePlaybackCaption';
import { usePodcastServices } from '../hooks/usePodcastServices';
import { EpisodeProgressBar } from './EpisodeProgressBar';
import { PlayButton } from './PlayButton';

// The bar is fixed, so it grows less than the content that it would otherwise displace.
const MAX_FONT_SCALE = 1.25;

export function MiniPlayer({ episode }: { episode: Episode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { playbackController } = usePodcastServices();
  const caption = usePlaybackCaption(episode);
  return (
    <View testID="mini-player" style={styles.bar}>
      <EpisodeProgressBar episode={episode} height={2} />
      <View style={styles.row}>
        <Touchable
          role="button"
          label={`${t('podcast.player.open', { title: episode.title })}, ${caption.text}`}
          onPress={() => navigation.navigate('Episode', { episodeId: episode.id })}
          style={styles.summary}
        >
          <EpisodeArtwork episodeNumber={episode.number} size={44} />
          <View style={styles.labels}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {episode.title}
            </Text>
            <Text variant="caption" color={caption.color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {caption.text}
            </Text>
          </View>
        </Touchable>
        <PlayButton episode={episode} size="small" />
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('podcast.player.close')}
          onPress={() => playbackController.closePlayer()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
}));
