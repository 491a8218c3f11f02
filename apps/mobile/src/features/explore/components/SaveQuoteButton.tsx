import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useSavedQuote } from '../hooks/useSavedQuote';

export function SaveQuoteButton({ quoteId }: { quoteId: string }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSavedQuote(quoteId);
  return (
    <Button
      variant="inverseOutline"
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={t(isSaved ? 'today.saved' : 'common.save')}
      onPress={toggleSaved}
    />
  );
}
