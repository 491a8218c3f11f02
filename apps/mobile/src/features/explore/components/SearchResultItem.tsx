import type { SearchResult } from '@portico/content';
import type { ReactElement } from 'react';

import { MisattributionListItem } from './MisattributionListItem';
import { QuoteListItem } from './QuoteListItem';
import { SectionListItem } from './SectionListItem';

interface SearchResultItemProps {
  result: SearchResult;
  terms: readonly string[];
}

export function SearchResultItem({ result, terms }: SearchResultItemProps): ReactElement {
  switch (result.kind) {
    case 'quote':
      return <QuoteListItem quote={result.item} terms={terms} />;
    case 'section':
      return <SectionListItem section={result.item} terms={terms} />;
    case 'misattribution':
      return <MisattributionListItem misattribution={result.item} />;
  }
}
