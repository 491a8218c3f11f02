import sumBy from 'lodash/sumBy';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RowLayout } from '../../../components/RowLayout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { LANGUAGE_NAMES } from '../../../i18n/useLanguage';
import { formatFileSize } from '../formatFileSize';
import { useDownloadedEpisodes } from '../hooks/useDownloadedEpisodes';
import { useDownloadRemoval } from '../hooks/useDownloadRemoval';

/** Shows the storage in use. Its sheet removes any download, even a locked one or one in another language. */
export function DownloadsSummary(): ReactElement {
  const { t } = useTranslation();
  const downloads = useDownloadedEpisodes();
  const removeDownload = useDownloadRemoval();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('podcast.downloads.title');
  return (
    <>
      {downloads.length > 0 && (
        <ListGroup>
          <ListRow
            icon={CircleArrowDown}
            title={title}
            value={formatFileSize(
              t,
              sumBy(downloads, (download) => download.sizeBytes),
            )}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {downloads.length === 0 ? (
          <Text color="textSecondary">{t('podcast.downloads.empty')}</Text>
        ) : (
          <ListGroup>
            {downloads.map(({ episode, language, fileName, sizeBytes }) => (
              <RowLayout
                key={fileName}
                title={episode.title}
                description={`${LANGUAGE_NAMES[language]} · ${formatFileSize(t, sizeBytes)}`}
                accessory={
                  <IconButton
                    icon={Trash}
                    color="textSecondary"
                    label={t('podcast.downloads.removeTitle', {
                      title: episode.title,
                      language: LANGUAGE_NAMES[language],
                    })}
                    onPress={() => removeDownload(fileName)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
