import { searchContent, type SearchResult } from '@portico/content';
import { extractSearchWords } from '@portico/core';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '../../components/EmptyMessage';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContent } from '../../hooks/useContent';
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useResultListProps } from '../../hooks/useResultListProps';
import { spacing } from '../../theme';
import { ExploreFilters, type FilterSelection } from './components/ExploreFilters';
import { ExploreShortcuts } from './components/ExploreShortcuts';
import { SearchResultItem } from './components/SearchResultItem';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<FilterSelection>({ scope: 'quotes' });
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const results = useMemo(
    () => searchContent(content, { ...selection, query }),
    [content, query, selection],
  );
  const terms = extractSearchWords(query);
  const listProps = useResultListProps<SearchResult>(query);
  const resultSummary =
    results.length > 0
      ? t('explore.resultCount', { count: results.length })
      : t(`explore.noMatches.${selection.scope}`);
  useAnnouncement(query === '' ? undefined : resultSummary);

  function clearFilters(): void {
    setSearchText('');
    setSelection({ scope: selection.scope });
  }

  const header = (
    <View style={styles.header}>
      {query === '' && <ExploreShortcuts />}
      <ExploreFilters selection={selection} onChange={setSelection} />
      {results.length > 0 && (
        <Text variant="label" color="textSecondary">
          {resultSummary}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View style={styles.search}>
        <SearchField label={t('explore.search')} value={searchText} onChange={setSearchText} />
      </View>
      <FlashList
        {...listProps}
        data={results}
        renderItem={({ item: result }) => (
          <View style={styles.result}>
            <SearchResultItem result={result} terms={terms} />
          </View>
        )}
        keyExtractor={(result) => result.item.id}
        getItemType={(result) => result.kind}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyMessage
            icon={SearchX}
            title={resultSummary}
            message={t('explore.noMatches.message')}
            action={{ label: t('common.clearFilters'), onPress: clearFilters }}
          />
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  result: { paddingBottom: spacing.md },
});
