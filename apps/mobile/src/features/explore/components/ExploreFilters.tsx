import type { ContentFilter } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useContent } from '../../../hooks/useContent';

const SCOPES = ['quotes', 'sections'] as const;

export type FilterSelection = Omit<ContentFilter, 'query'>;

interface ExploreFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function ExploreFilters({ selection, onChange }: ExploreFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { themes, books } = useContent();
  const { scope, themeId, bookId } = selection;
  return (
    <>
      <SegmentedControl
        options={SCOPES.map((value) => ({ value, label: t(`explore.scopes.${value}`) }))}
        value={scope}
        onChange={(selectedScope) => onChange({ scope: selectedScope, bookId })}
      />
      <View>
        {scope === 'quotes' && (
          <ChipRow>
            {themes.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === themeId}
                onPress={() => onChange({ ...selection, themeId: id === themeId ? undefined : id })}
              />
            ))}
          </ChipRow>
        )}
        <ChipRow>
          {books.map(({ id }) => (
            <Chip
              key={id}
              label={t('common.book', { book: id })}
              isSelected={id === bookId}
              onPress={() => onChange({ ...selection, bookId: id === bookId ? undefined : id })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
