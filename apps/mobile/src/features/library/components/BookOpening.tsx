import type { Book } from '@portico/content';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { iconSize, spacing } from '../../../theme';
import { BookParagraphs } from './BookParagraphs';
import { BookTitle } from './BookTitle';
import { Ornament } from './Ornament';

const LEGEND_ITEMS = [
  { icon: Lightbulb, textKey: 'library.reader.explainLegend' },
  { icon: PenLine, textKey: 'library.reader.writeLegend' },
] as const;

interface BookOpeningProps {
  book: Book;
  markerSectionId: string | null;
  textStyle: TextStyle;
  onSelectSection: (sectionId: string) => void;
}

export function BookOpening({
  book,
  markerSectionId,
  textStyle,
  onSelectSection,
}: BookOpeningProps): ReactElement {
  const { t } = useTranslation();
  const markerIndex = book.sectionIds.findIndex((sectionId) => sectionId === markerSectionId);
  const startSectionId = book.sectionIds[Math.max(0, markerIndex)];
  return (
    <View style={styles.opening}>
      <BookTitle book={book} />
      {startSectionId !== undefined && (
        <Button
          variant="outline"
          label={
            markerIndex > 0
              ? t('library.reader.resume', { section: markerIndex + 1 })
              : t('library.reader.start')
          }
          onPress={() => onSelectSection(startSectionId)}
          style={styles.startButton}
        />
      )}
      <Text variant="overline" color="primaryText" role="heading">
        {t('library.reader.introduction')}
      </Text>
      <BookParagraphs text={book.intro} textStyle={textStyle} />
      <View style={styles.legend}>
        {LEGEND_ITEMS.map(({ icon, textKey }) => (
          <View key={textKey} style={styles.legendItem}>
            <Icon icon={icon} size={iconSize.sm} color="textSecondary" />
            <Text variant="secondary" color="textSecondary" style={styles.legendText}>
              {t(textKey)}
            </Text>
          </View>
        ))}
      </View>
      <Ornament />
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  startButton: { alignSelf: 'center', maxWidth: '100%', marginBottom: spacing.lg },
  legend: { gap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
