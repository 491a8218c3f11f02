import type { Book } from '@portico/content';

import { findResumableBookId } from '../../../db/bookProgressRepository';
import { useContent } from '../../../hooks/useContent';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useResumableBookQuery(): Book | undefined {
  const { booksById } = useContent();
  const bookId = useStoreQuery({
    queryKey: ['resumableBook'],
    topics: ['bookProgress', 'completion'],
    readData: findResumableBookId,
  });
  return bookId === null ? undefined : booksById.get(bookId);
}
