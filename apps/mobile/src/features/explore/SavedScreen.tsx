import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyMessage } from '../../components/EmptyMessage';
import { StackScreen } from '../../components/StackScreen';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { SavedQuoteListItem } from './components/SavedQuoteListItem';
import { useSavedQuotesQuery } from './hooks/useSavedQuotesQuery';
import { useUndoableUnsave } from './hooks/useUndoableUnsave';

/** Uses FlatList, because FlashList would recycle a row in its swiped-open state. */
export function SavedScreen({ navigation }: RouteProps<'Saved'>): ReactElement {
  const { t } = useTranslation();
  const rows = useSavedQuotesQuery();
  const unsaveQuote = useUndoableUnsave();
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <StackScreen title={t('explore.saved.title')}>
      <FlatList
        data={rows}
        renderItem={({ item: { quote, savedAt } }) => (
          <SavedQuoteListItem
            quote={quote}
            onRemove={() => unsaveQuote({ quoteId: quote.id, savedAt })}
          />
        )}
        keyExtractor={(row) => row.quote.id}
        initialNumToRender={6}
        ListEmptyComponent={
          <EmptyMessage
            icon={Bookmark}
            title={t('explore.saved.empty.title')}
            message={t('explore.saved.empty.message')}
            action={{ label: t('explore.saved.empty.action'), onPress: () => navigation.goBack() }}
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
