import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useContent } from '../../../hooks/useContent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import { DownloadsSummary } from './DownloadsSummary';
import { EpisodeRow } from './EpisodeRow';

/** Does not scroll: the Library tab renders it in its own scroll view. */
export function EpisodeList(): ReactElement {
  const { t } = useTranslation();
  const { episodes } = useContent();
  const isOnline = useIsOnline();
  return (
    <View style={styles.list}>
      {!isOnline && (
        <Notice
          tone="info"
          icon={WifiOff}
          title={t('podcast.offline.listTitle')}
          message={t('podcast.offline.listMessage')}
        />
      )}
      <DownloadsSummary />
      {episodes.map((episode) => (
        <Card key={episode.id} style={styles.card}>
          <EpisodeRow episode={episode} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { padding: spacing.md },
});
