import type { Book, Episode, Quote, Section } from '../../../src/schemas';
import { checkFieldValue, createFault, type Fault } from '../fault';
import { formatBookNumber, type LanguageContent, type Located } from '../languageContent';

function checkBookFile(item: Located<Section | Quote | Episode>): Fault[] {
  return item.file.endsWith(`/${formatBookNumber(item.bookId)}.json`)
    ? []
    : [createFault(item, 'bookId', `is ${item.bookId}, which differs from the file name`)];
}

function checkBook(book: Located<Book>, sections: Section[]): Fault[] {
  const expectedIds = sections.filter(({ bookId }) => bookId === book.id).map(({ id }) => id);
  return checkFieldValue(book, 'sectionIds', book.sectionIds, expectedIds);
}

function checkSection(section: Located<Section>): Fault[] {
  return [
    ...checkBookFile(section),
    ...checkFieldValue(section, 'id', section.id, `${section.bookId}.${section.order}`),
  ];
}

function checkQuote(quote: Located<Quote>): Fault[] {
  const [sectionId] = quote.id.split('-');
  const [bookNumber] = quote.id.split('.');
  return [
    ...checkBookFile(quote),
    ...checkFieldValue(quote, 'bookId', quote.bookId, Number(bookNumber)),
    ...checkFieldValue(quote, 'sectionRef', quote.sectionRef, sectionId),
  ];
}

function checkEpisode(episode: Located<Episode>, language: string): Fault[] {
  const expectedId = `episode-${formatBookNumber(episode.bookId)}`;
  const expectedAudioUrl = `/episodes/${expectedId}/audio?language=${language}`;
  return [
    ...checkBookFile(episode),
    ...checkFieldValue(episode, 'id', episode.id, expectedId),
    ...checkFieldValue(episode, 'number', episode.number, episode.bookId),
    ...checkFieldValue(episode, 'audioUrl', episode.audioUrl, expectedAudioUrl),
  ];
}

/** Checks the fields whose value follows from the file path or from other fields. */
export function checkDerivedFields(content: LanguageContent): Fault[] {
  const { language, manifest, books, sections, quotes, episodes } = content;
  return [
    ...checkFieldValue(manifest, 'language', manifest.language, language),
    ...books.flatMap((book) => checkBook(book, sections)),
    ...sections.flatMap(checkSection),
    ...quotes.flatMap(checkQuote),
    ...episodes.flatMap((episode) => checkEpisode(episode, language)),
  ];
}
