import type { Quote } from '@portico/content';

import { listSavedQuotes } from '../../../db/savedQuoteRepository';
import { useContent } from '../../../hooks/useContent';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

interface SavedQuoteRow {
  quote: Quote;
  savedAt: number;
}

/** Omits a quote that a newer client saved and this content version lacks. */
export function useSavedQuotesQuery(): SavedQuoteRow[] {
  const { quotesById } = useContent();
  const savedQuotes = useStoreQuery({
    queryKey: ['savedQuotes'],
    topics: ['savedQuote'],
    readData: listSavedQuotes,
  });
  return savedQuotes.flatMap(({ quoteId, savedAt }) => {
    const quote = quotesById.get(quoteId);
    return quote ? [{ quote, savedAt }] : [];
  });
}
