import type { Book } from '@portico/content';
import compact from 'lodash/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../navigation/routes';
import { iconSize, spacing } from '../../../theme';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { useBookSummary } from '../hooks/useBookSummary';
import { BookCover } from './BookCover';

export function BookRow({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const { canAccess, requestAccess } = useContentAccess();
  const { details, readFraction, isFinished } = useBookSummary(book);
  const isLocked = !canAccess(book);
  const numberText = t('common.book', { book: book.id });
  const labelParts = [numberText, book.title, ...details, isLocked && t('subscription.premium')];

  function openBook(): void {
    requestAccess(book, () => navigation.navigate('Book', { bookId: book.id }));
  }

  return (
    <Touchable
      role="button"
      label={compact(labelParts).join(', ')}
      onPress={openBook}
      style={styles.row}
    >
      {!isCompact && <BookCover bookId={book.id} width={52} />}
      <View style={styles.labels}>
        <Text variant="overline" color="primaryText">
          {numberText}
        </Text>
        <Text variant="cardTitle">{book.title}</Text>
        <View style={styles.details}>
          {isFinished && <Icon icon={CircleCheck} size={iconSize.sm} color="success" />}
          <Text variant="secondary" color="textSecondary" style={styles.detailText}>
            {details.join(' · ')}
          </Text>
        </View>
        {readFraction !== null && (
          <View aria-hidden>
            <ProgressBar label={t('library.progress')} fraction={readFraction} height={4} />
          </View>
        )}
      </View>
      <Icon icon={isLocked ? Lock : ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 2 },
  detailText: { flex: 1 },
});
