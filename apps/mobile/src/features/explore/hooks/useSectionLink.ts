import { useContent } from '../../../hooks/useContent';
import { useStackNavigation } from '../../../navigation/routes';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';

export function useSectionLink(
  bookId: number,
  sectionId: string,
): { isLocked: boolean; openSection: () => void } {
  const navigation = useStackNavigation();
  const { canAccess, requestAccess } = useContentAccess();
  const book = useContent().booksById.get(bookId);
  return {
    isLocked: !book || !canAccess(book),
    openSection: () =>
      book && requestAccess(book, () => navigation.navigate('Book', { bookId, sectionId })),
  };
}
