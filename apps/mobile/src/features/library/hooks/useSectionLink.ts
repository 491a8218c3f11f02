import { useContent } from '../../../hooks/useContent';
import { useStackNavigation } from '../../../navigation/routes';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';

/** `openSection` opens the reader at `sectionId`, through the paywall if its book is locked. */
export function useSectionLink(sectionId: string): { isLocked: boolean; openSection: () => void } {
  const navigation = useStackNavigation();
  const { canAccess, requestAccess } = useContentAccess();
  const { sectionsById, booksById } = useContent();
  const section = sectionsById.get(sectionId);
  const book = section && booksById.get(section.bookId);
  if (!book) {
    throw new Error(`sectionId ${sectionId} is not in the content package`);
  }
  return {
    isLocked: !canAccess(book),
    openSection: () =>
      requestAccess(book, () => navigation.navigate('Book', { bookId: book.id, sectionId })),
  };
}
