import { type Episode, splitParagraphs } from '@portico/content';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, spacing } from '../../../theme';

export function TranscriptCard({ episode }: { episode: Episode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        role="button"
        label={t('podcast.transcript')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon icon={ScrollText} />
        <Text variant="cardTitle" style={styles.title}>
          {t('podcast.transcript')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <>
          {splitParagraphs(episode.transcript).map((paragraph, index) => (
            <Text key={index} variant="excerpt" selectable>
              {paragraph}
            </Text>
          ))}
          <View style={styles.sources}>
            <Text variant="overline" color="textSecondary" role="heading">
              {t('podcast.sources')}
            </Text>
            {episode.sources.map((source) => (
              <Text key={source} variant="secondary" color="textSecondary" selectable>
                {source}
              </Text>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
  sources: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
