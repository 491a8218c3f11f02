import type { GlossaryEntry } from '@portico/content';
import { extractSearchWords } from '@portico/core';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyMessage } from '../../components/EmptyMessage';
import { SearchField } from '../../components/SearchField';
import { StackScreen } from '../../components/StackScreen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useContent } from '../../hooks/useContent';
import { useResultListProps } from '../../hooks/useResultListProps';
import { spacing } from '../../theme';
import { GlossaryCard } from './components/GlossaryCard';
import { searchGlossary } from './searchGlossary';

const ENTRY_KINDS = ['term', 'person'] as const;

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { glossary } = useContent();
  const paddingBottom = spacing.md + useBottomInset();
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<GlossaryEntry['kind'] | null>(null);
  const terms = extractSearchWords(query);
  const entries = searchGlossary(glossary, terms).filter(
    ({ kind }) => selectedKind === null || kind === selectedKind,
  );
  const listProps = useResultListProps<GlossaryEntry>(`${selectedKind}:${query}`);

  function clearFilters(): void {
    setQuery('');
    setSelectedKind(null);
  }

  return (
    <StackScreen title={t('library.glossary.title')}>
      <View style={styles.filters}>
        <SearchField label={t('library.glossary.search')} value={query} onChange={setQuery} />
        <ChipRow>
          {ENTRY_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`library.glossary.kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind === selectedKind ? null : kind)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        {...listProps}
        data={entries}
        renderItem={({ item }) => <GlossaryCard entry={item} terms={terms} />}
        keyExtractor={(entry) => entry.id}
        ListEmptyComponent={
          <EmptyMessage
            icon={SearchX}
            title={t('library.glossary.emptyTitle')}
            message={t('library.glossary.emptyMessage')}
            action={{ label: t('common.clearFilters'), onPress: clearFilters }}
          />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
