import type { Book, ContentPackage, Quote, Section } from '@portico/content';
import groupBy from 'lodash/groupBy';

import { listBookSections } from './bookText';

/** The `key` of a section row is the section id, which is the same in every language. */
export type ReaderRow =
  | { kind: 'opening'; key: 'opening' }
  | { kind: 'section'; key: string; section: Section; quotes: Quote[] }
  | { kind: 'ending'; key: 'ending' };

export function buildReaderRows(content: ContentPackage, book: Book): ReaderRow[] {
  const quotesBySectionId = groupBy(
    content.quotes.filter(({ bookId }) => bookId === book.id),
    ({ sectionRef }) => sectionRef,
  );
  const sectionRows = listBookSections(content, book).map((section): ReaderRow => ({
    kind: 'section',
    key: section.id,
    section,
    quotes: quotesBySectionId[section.id] ?? [],
  }));
  return [{ kind: 'opening', key: 'opening' }, ...sectionRows, { kind: 'ending', key: 'ending' }];
}

/** Returns 0, the index of the opening, if no row has `rowKey`. */
export function findRowIndex(rows: readonly ReaderRow[], rowKey: string): number {
  return Math.max(
    0,
    rows.findIndex(({ key }) => key === rowKey),
  );
}
