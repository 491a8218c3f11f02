import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '../../components/EmptyMessage';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { useContent } from '../../hooks/useContent';
import type { RouteProps } from '../../navigation/routes';
import { LockedContentCard } from '../subscription/components/LockedContentCard';
import { useContentAccess } from '../subscription/hooks/useContentAccess';
import { BookReader } from './components/BookReader';
import { BookTitle } from './components/BookTitle';

export function BookScreen({ route, navigation }: RouteProps<'Book'>): ReactElement {
  const { bookId, sectionId } = route.params;
  const { t } = useTranslation();
  const { canAccess } = useContentAccess();
  const book = useContent().booksById.get(bookId);

  if (book && canAccess(book)) {
    // Opening the next book changes the params of this route. The key resets the reader's state.
    return <BookReader key={sectionId ?? bookId} book={book} linkedSectionId={sectionId} />;
  }
  return (
    <StackScreen title={t('common.book', { book: bookId })}>
      <ScreenScrollView>
        {book ? (
          <>
            <BookTitle book={book} />
            <LockedContentCard item={book} message={t('library.reader.locked')} />
          </>
        ) : (
          <EmptyMessage
            icon={BookX}
            title={t('library.reader.unknownTitle')}
            message={t('library.reader.unknownMessage')}
            action={{
              label: t('common.tabs.Library'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
            }}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
