import { createFault, type Fault, formatLocation, type ItemLocation } from '../fault';
import type { LanguageContent } from '../languageContent';
import { listTextFields } from '../textFields';

interface Repetition<Item> {
  original: Item;
  duplicate: Item;
}

function findRepetitions<Item>(items: Item[], getKey: (item: Item) => unknown): Repetition<Item>[] {
  const originalsByKey = new Map<unknown, Item>();
  const repetitions: Repetition<Item>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const original = originalsByKey.get(key);
    if (original) {
      repetitions.push({ original, duplicate: item });
    } else {
      originalsByKey.set(key, item);
    }
  }
  return repetitions;
}

export function checkDuplicateIds(content: LanguageContent): Fault[] {
  const exercises = content.principles.flatMap((principle) =>
    principle.exercises.map(({ id }) => ({ file: principle.file, id })),
  );
  const collections: ItemLocation[][] = [
    content.books,
    content.sections,
    content.quotes,
    content.themes,
    content.principles,
    content.episodes,
    content.glossary,
    content.misattributions,
    exercises,
  ];
  return collections
    .flatMap((items) => findRepetitions(items, ({ id }) => id))
    .map(({ original, duplicate }) =>
      createFault(duplicate, 'id', `is already used in ${original.file}`),
    );
}

/** Ignores case, whitespace and punctuation. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export function checkDuplicateText(content: LanguageContent): Fault[] {
  // A quote may be a whole section, so sections are compared only with each other.
  const sections = new Set<ItemLocation>(content.sections);
  const fields = listTextFields(content);
  const sectionFields = fields.filter(({ location }) => sections.has(location));
  const otherFields = fields.filter(({ location }) => !sections.has(location));

  return [sectionFields, otherFields]
    .flatMap((group) => findRepetitions(group, ({ text }) => normalizeText(text)))
    .map(({ original, duplicate }) =>
      createFault(
        duplicate.location,
        duplicate.field,
        `duplicates ${formatLocation(original.location, original.field)}`,
      ),
    );
}
