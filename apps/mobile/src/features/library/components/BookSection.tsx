import type { Quote, Section } from '@portico/content';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { formatSectionLabel } from '../formatSectionLabel';
import { BookParagraphs } from './BookParagraphs';
import { SectionActions } from './SectionActions';

interface BookSectionProps {
  section: Section;
  quotes: Quote[];
  textStyle: TextStyle;
  hasReadMarker: boolean;
  isHighlighted: boolean;
  onShowQuotes: (quotes: Quote[]) => void;
}

export const BookSection = memo(function BookSection({
  section,
  quotes,
  textStyle,
  hasReadMarker,
  isHighlighted,
  onShowQuotes,
}: BookSectionProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View
      testID={isHighlighted ? 'highlighted-section' : 'section'}
      style={[styles.section, isHighlighted && styles.highlighted]}
    >
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={formatSectionLabel(t, section.id, hasReadMarker)}
          style={styles.heading}
        >
          <Text
            variant="excerpt"
            color={hasReadMarker || isHighlighted ? 'primaryText' : 'textSecondary'}
          >
            {section.id}
          </Text>
          {hasReadMarker && <Icon icon={Bookmark} size={iconSize.sm} isFilled />}
          {hasReadMarker && !isCompact && (
            <Text variant="caption" color="primaryText" numberOfLines={1} style={styles.markerText}>
              {t('library.reader.marker')}
            </Text>
          )}
          <View style={styles.line} />
        </View>
        <SectionActions section={section} quotes={quotes} onShowQuotes={onShowQuotes} />
      </View>
      <BookParagraphs text={section.text} textStyle={textStyle} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  markerText: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
