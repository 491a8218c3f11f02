import { type BookProgress, getBookProgress } from '../../../db/bookProgressRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useBookProgressQuery(bookId: number): BookProgress {
  return useStoreQuery({
    queryKey: ['bookProgress', bookId],
    topics: ['bookProgress', 'completion'],
    readData: (store) => getBookProgress(store, bookId),
  });
}
