import { isQuoteSaved, saveQuote, unsaveQuote } from '../../../db/savedQuoteRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useSavedQuote(quoteId: string): { isSaved: boolean; toggleSaved: () => void } {
  const { haptics } = useDependencies();
  const isSaved = useStoreQuery({
    queryKey: ['isQuoteSaved', quoteId],
    topics: ['savedQuote'],
    readData: (store) => isQuoteSaved(store, quoteId),
  });
  const { mutate: toggleSaved } = useStoreMutation((store) => {
    if (isQuoteSaved(store, quoteId)) {
      unsaveQuote(store, quoteId);
    } else {
      saveQuote(store, { quoteId, savedAt: Date.now() });
    }
    haptics.playSelection();
  });
  return { isSaved, toggleSaved };
}
