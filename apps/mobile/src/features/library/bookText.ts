import type { Book, ContentPackage, Section } from '@portico/content';
import sumBy from 'lodash/sumBy';

// About 180 words a minute. Counting characters avoids splitting the text of all twelve books.
const CHARACTERS_PER_MINUTE = 1000;

export function listBookSections({ sectionsById }: ContentPackage, book: Book): Section[] {
  return book.sectionIds.flatMap((sectionId) => sectionsById.get(sectionId) ?? []);
}

export function estimateReadingMinutes(sections: readonly Pick<Section, 'text'>[]): number {
  return Math.ceil(sumBy(sections, ({ text }) => text.length) / CHARACTERS_PER_MINUTE);
}
