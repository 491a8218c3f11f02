import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toastStore';
import { type SavedQuote, saveQuote, unsaveQuote } from '../../../db/savedQuoteRepository';
import { useStoreMutation } from '../../../hooks/useStoreMutation';

/** Undo keeps the original `savedAt`, so the quote returns to its position. */
export function useUndoableUnsave(): (savedQuote: SavedQuote) => void {
  const { t } = useTranslation();
  const { mutate: restoreQuote } = useStoreMutation(saveQuote);
  return useStoreMutation((store, savedQuote: SavedQuote) => {
    unsaveQuote(store, savedQuote.quoteId);
    showToast({
      message: t('explore.saved.removed'),
      action: { label: t('common.undo'), onPress: () => restoreQuote(savedQuote) },
    });
  }).mutate;
}
