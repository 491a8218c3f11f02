import type { LanguageContent, Located } from '../scripts/validation/languageContent';
import type {
  Book,
  Episode,
  GlossaryEntry,
  Misattribution,
  Principle,
  Quote,
  Section,
} from '../src/schemas';

type Overrides<Item> = Partial<Located<Item>>;

export function repeatWord(word: string, wordCount: number): string {
  return Array.from({ length: wordCount }, () => word).join(' ');
}

export function buildBook(overrides: Overrides<Book> = {}): Located<Book> {
  return {
    file: 'en/books.json',
    id: 2,
    title: 'While There Is Time',
    intro: repeatWord('intro', 250),
    premium: false,
    sectionIds: ['2.1'],
    ...overrides,
  };
}

export function buildSection(overrides: Overrides<Section> = {}): Located<Section> {
  return {
    file: 'en/sections/02.json',
    id: '2.1',
    bookId: 2,
    order: 1,
    text: 'First sentence. Second sentence.',
    ...overrides,
  };
}

export function buildQuote(overrides: Overrides<Quote> = {}): Located<Quote> {
  return {
    file: 'en/quotes/02.json',
    id: '2.1-a',
    bookId: 2,
    sectionRef: '2.1',
    text: 'First sentence.',
    context: repeatWord('context', 20),
    explanation: repeatWord('explanation', 35),
    themeIds: ['calm'],
    principleIds: ['control'],
    ...overrides,
  };
}

export function buildPrinciple(overrides: Overrides<Principle> = {}): Located<Principle> {
  return {
    file: 'en/principles.json',
    id: 'control',
    title: 'The Dichotomy of Control',
    summary: 'Principle summary.',
    body: repeatWord('body', 500),
    quoteIds: ['2.1-a'],
    exercises: [{ id: 'control-1', text: repeatWord('exercise', 25) }],
    prompts: ['Reflection prompt?'],
    premium: true,
    ...overrides,
  };
}

export function buildEpisode(overrides: Overrides<Episode> = {}): Located<Episode> {
  return {
    file: 'en/episodes/02.json',
    id: 'episode-02',
    number: 2,
    bookId: 2,
    title: 'Episode title',
    durationSec: 360,
    audioUrl: '/episodes/episode-02/audio?language=en',
    lesson: 'Episode lesson.',
    question: 'Episode question?',
    premium: false,
    transcript: 'Episode transcript.',
    sources: ['Meditations 2.1'],
    ...overrides,
  };
}

export function buildGlossaryEntry(
  overrides: Overrides<GlossaryEntry> = {},
): Located<GlossaryEntry> {
  return {
    file: 'en/glossary.json',
    id: 'assent',
    kind: 'term',
    name: 'Assent',
    definition: repeatWord('definition', 30),
    sectionRefs: ['2.1'],
    ...overrides,
  };
}

export function buildMisattribution(
  overrides: Overrides<Misattribution> = {},
): Located<Misattribution> {
  return {
    file: 'en/misattributions.json',
    id: 'echoes-in-eternity',
    saying: 'What we do now echoes in eternity.',
    note: 'Misattribution note.',
    quoteIds: ['2.1-a'],
    ...overrides,
  };
}

/** One item of each kind. Passes every check except `checkMinimumCounts`. */
export function buildContent(overrides: Partial<LanguageContent> = {}): LanguageContent {
  return {
    language: 'en',
    manifest: { file: 'en/manifest.json', version: 1, language: 'en' },
    books: [buildBook()],
    sections: [buildSection()],
    quotes: [buildQuote()],
    themes: [{ file: 'en/themes.json', id: 'calm', name: 'Inner calm' }],
    principles: [buildPrinciple()],
    episodes: [buildEpisode()],
    prompts: {
      file: 'en/prompts.json',
      morning: ['Morning prompt?'],
      evening: ['Evening prompt?'],
    },
    glossary: [buildGlossaryEntry()],
    misattributions: [buildMisattribution()],
    ...overrides,
  };
}
