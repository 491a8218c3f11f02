import type { Book } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useContent } from '../../../hooks/useContent';
import { spacing } from '../../../theme';
import { estimateReadingMinutes, listBookSections } from '../bookText';
import { BookCover } from './BookCover';

export function BookTitle({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const sections = listBookSections(useContent(), book);
  const details = [
    t('library.sectionCount', { count: sections.length }),
    t('library.readingTime', { minutes: estimateReadingMinutes(sections) }),
  ];
  return (
    <View style={styles.container}>
      <BookCover bookId={book.id} width={96} />
      <Text variant="wordmark" role="heading" align="center" style={styles.title}>
        {book.title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {details.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
  },
  title: { marginTop: spacing.lg },
});
