import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowLayout } from '../../../components/RowLayout';
import { spacing } from '../../../theme';
import { formatFileSize } from '../formatFileSize';
import type { DownloadState } from '../services/DownloadManager';

interface DownloadStatusProps {
  download: Exclude<DownloadState, { status: 'failed' }>;
  onRemove: () => void;
}

export function DownloadStatus({ download, onRemove }: DownloadStatusProps): ReactElement {
  const { t } = useTranslation();
  if (download.status === 'complete') {
    return (
      <RowLayout
        icon={CircleArrowDown}
        title={t('podcast.downloads.complete')}
        description={formatFileSize(t, download.sizeBytes)}
        accessory={
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('podcast.downloads.remove')}
            onPress={onRemove}
          />
        }
      />
    );
  }
  const { bytesWritten, totalBytes } = download;
  const title = t('podcast.downloads.inProgress');
  const written = formatFileSize(t, bytesWritten);
  const total = formatFileSize(t, totalBytes);
  const isSizeKnown = totalBytes > 0;
  return (
    <>
      <RowLayout
        icon={CircleArrowDown}
        title={title}
        description={isSizeKnown ? t('podcast.downloads.progress', { written, total }) : written}
        accessory={
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('podcast.downloads.cancel')}
            onPress={onRemove}
          />
        }
      />
      <View style={styles.progress}>
        <ProgressBar
          label={title}
          fraction={isSizeKnown ? bytesWritten / totalBytes : 0}
          height={4}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: spacing.md } });
