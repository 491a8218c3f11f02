import { markItemFinished, markItemUnfinished } from '../../../db/completionRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useBookProgressQuery } from './useBookProgressQuery';

interface BookCompletion {
  isFinished: boolean;
  toggleFinished: () => void;
}

export function useBookCompletion(bookId: number): BookCompletion {
  const { haptics } = useDependencies();
  const { isFinished } = useBookProgressQuery(bookId);
  const { mutate: markFinished } = useStoreMutation(markItemFinished);
  const { mutate: markUnfinished } = useStoreMutation(markItemUnfinished);

  function toggleFinished(): void {
    const item = { kind: 'book', id: bookId } as const;
    if (isFinished) {
      markUnfinished(item);
    } else {
      markFinished(item, { onSuccess: () => haptics.playSuccess() });
    }
  }

  return { isFinished, toggleFinished };
}
