import type { Book } from '@portico/content';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useContent } from '../../../hooks/useContent';
import { spacing } from '../../../theme';
import { useBookCompletion } from '../hooks/useBookCompletion';
import { BookRow } from './BookRow';
import { Ornament } from './Ornament';

export function BookEnding({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const nextBook = useContent().booksById.get(book.id + 1);
  const { isFinished, toggleFinished } = useBookCompletion(book.id);
  // A full page lets the last section scroll to the top, where the position is measured.
  const minHeight = useWindowDimensions().height;
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <View style={[styles.ending, { minHeight, paddingBottom }]}>
      <Ornament />
      <Text variant="wordmark" role="heading" align="center">
        {t('library.ending.title', { book: book.id })}
      </Text>
      <Text color={isFinished ? 'success' : 'textSecondary'} align="center">
        {t(isFinished ? 'library.ending.finishedMessage' : 'library.ending.unfinishedMessage')}
      </Text>
      <Button
        variant={isFinished ? 'outline' : 'primary'}
        icon={isFinished ? undefined : Check}
        label={t(isFinished ? 'library.ending.markUnfinished' : 'library.ending.markFinished')}
        onPress={toggleFinished}
        style={styles.button}
      />
      {nextBook && (
        <Card title={t('library.ending.next')}>
          <BookRow book={nextBook} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
  button: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
