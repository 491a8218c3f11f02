import { checkFieldValue, createFault, type Fault, type ItemLocation } from '../fault';
import type { LanguageContent } from '../languageContent';

type SharedFields = Record<string, unknown>;

interface ComparableItem extends ItemLocation {
  sharedFields: SharedFields;
}

function selectFields<Item extends ItemLocation>(
  items: Item[],
  getSharedFields: (item: Item) => SharedFields = () => ({}),
): ComparableItem[] {
  return items.map((item) => ({
    file: item.file,
    id: item.id,
    sharedFields: getSharedFields(item),
  }));
}

/** Each selector reduces one collection to the values that must be equal in every language. */
const COLLECTION_SELECTORS: ((content: LanguageContent) => ComparableItem[])[] = [
  ({ manifest }) => selectFields([manifest], ({ version }) => ({ version })),
  ({ books }) => selectFields(books, ({ premium }) => ({ premium })),
  ({ sections }) => selectFields(sections),
  ({ quotes }) =>
    selectFields(quotes, ({ themeIds, principleIds }) => ({ themeIds, principleIds })),
  ({ themes }) => selectFields(themes),
  ({ principles }) =>
    selectFields(principles, ({ premium, quoteIds, exercises, prompts }) => ({
      premium,
      quoteIds,
      'exercises[].id': exercises.map(({ id }) => id),
      'prompts.length': prompts.length,
    })),
  ({ episodes }) => selectFields(episodes, ({ premium }) => ({ premium })),
  ({ prompts }) =>
    selectFields([prompts], ({ morning, evening }) => ({
      'morning.length': morning.length,
      'evening.length': evening.length,
    })),
  ({ glossary }) => selectFields(glossary, ({ kind, sectionRefs }) => ({ kind, sectionRefs })),
  ({ misattributions }) => selectFields(misattributions, ({ quoteIds }) => ({ quoteIds })),
];

function listUnmatchedItems(items: ItemLocation[], others: ItemLocation[]): ItemLocation[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

function compareIds(
  englishItems: ItemLocation[],
  items: ItemLocation[],
  language: string,
): Fault[] {
  const missingIdFaults = listUnmatchedItems(englishItems, items).map(({ file, id }) =>
    createFault(
      { file: file.replace(/^en/, language), id },
      'id',
      `is missing, but exists in ${file}`,
    ),
  );
  const extraIdFaults = listUnmatchedItems(items, englishItems).map((item) =>
    createFault(item, 'id', 'does not exist in en'),
  );
  return [...missingIdFaults, ...extraIdFaults];
}

/** Reports only the first difference, because one moved item shifts the items after it. */
function compareOrder(englishItems: ItemLocation[], items: ItemLocation[]): Fault[] {
  const movedItem = items.find(({ id }, index) => id !== englishItems[index]?.id);
  return movedItem ? [createFault(movedItem, 'id', 'has a different index in en')] : [];
}

function compareFields(englishItems: ComparableItem[], items: ComparableItem[]): Fault[] {
  const englishFieldsById = new Map(englishItems.map(({ id, sharedFields }) => [id, sharedFields]));
  return items
    .flatMap((item) =>
      Object.entries(englishFieldsById.get(item.id) ?? {}).flatMap(([field, expected]) =>
        checkFieldValue(item, field, item.sharedFields[field], expected),
      ),
    )
    .map((fault) => ({ ...fault, message: `${fault.message} as in en` }));
}

/** User records refer to content ids, so every language must have the structure of `english`. */
export function checkLanguageParity(english: LanguageContent, content: LanguageContent): Fault[] {
  return COLLECTION_SELECTORS.flatMap((selectItems) => {
    const englishItems = selectItems(english);
    const items = selectItems(content);
    const idFaults = compareIds(englishItems, items, content.language);
    const orderFaults = idFaults.length === 0 ? compareOrder(englishItems, items) : [];
    return [...idFaults, ...orderFaults, ...compareFields(englishItems, items)];
  });
}
