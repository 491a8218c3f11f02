import type { ItemLocation } from './fault';
import type { LanguageContent } from './languageContent';

interface WordLimits {
  min: number;
  max: number;
}

interface TextField {
  location: ItemLocation;
  field: string;
  text: string;
  wordLimits?: WordLimits;
}

const WORD_LIMITS = {
  bookIntro: { min: 250, max: 400 },
  quoteText: { min: 1, max: 70 },
  quoteContext: { min: 20, max: 60 },
  quoteExplanation: { min: 35, max: 90 },
  principleBody: { min: 500, max: 800 },
  exercise: { min: 25, max: 55 },
  dailyPrompt: { min: 1, max: 25 },
  glossaryDefinition: { min: 30, max: 70 },
};

function createField(
  location: ItemLocation,
  field: string,
  text: string,
  wordLimits?: WordLimits,
): TextField {
  return { location, field, text, wordLimits };
}

/** Lists the prose of `content`. Titles and names are excluded, because they may repeat. */
export function listTextFields(content: LanguageContent): TextField[] {
  return [
    ...content.books.map((book) => createField(book, 'intro', book.intro, WORD_LIMITS.bookIntro)),
    ...content.sections.map((section) => createField(section, 'text', section.text)),
    ...content.quotes.flatMap((quote) => [
      createField(quote, 'text', quote.text, WORD_LIMITS.quoteText),
      createField(quote, 'context', quote.context, WORD_LIMITS.quoteContext),
      createField(quote, 'explanation', quote.explanation, WORD_LIMITS.quoteExplanation),
    ]),
    ...content.principles.flatMap((principle) => [
      createField(principle, 'summary', principle.summary),
      createField(principle, 'body', principle.body, WORD_LIMITS.principleBody),
      ...principle.exercises.map(({ text }, index) =>
        createField(principle, `exercises[${index}].text`, text, WORD_LIMITS.exercise),
      ),
      ...principle.prompts.map((text, index) => createField(principle, `prompts[${index}]`, text)),
    ]),
    ...content.episodes.flatMap((episode) => [
      createField(episode, 'lesson', episode.lesson),
      createField(episode, 'question', episode.question),
      createField(episode, 'transcript', episode.transcript),
    ]),
    ...(['morning', 'evening'] as const).flatMap((period) =>
      content.prompts[period].map((text, index) =>
        createField(content.prompts, `${period}[${index}]`, text, WORD_LIMITS.dailyPrompt),
      ),
    ),
    ...content.glossary.map((entry) =>
      createField(entry, 'definition', entry.definition, WORD_LIMITS.glossaryDefinition),
    ),
    ...content.misattributions.flatMap((entry) => [
      createField(entry, 'saying', entry.saying),
      createField(entry, 'note', entry.note),
    ]),
  ];
}
