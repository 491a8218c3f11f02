import { createFault, type Fault, type ItemLocation } from '../fault';
import type { LanguageContent } from '../languageContent';

function checkIds(
  location: ItemLocation,
  field: string,
  referencedIds: string[],
  targets: { id: string }[],
): Fault[] {
  return referencedIds.flatMap((id, index) => {
    if (referencedIds.indexOf(id) !== index) {
      return [createFault(location, field, `lists "${id}" more than once`)];
    }
    return targets.some((target) => target.id === id)
      ? []
      : [createFault(location, field, `refers to unknown id "${id}"`)];
  });
}

function checkCuratedQuotes({ principles, quotes }: LanguageContent): Fault[] {
  return principles.flatMap((principle) =>
    quotes
      .filter(({ id }) => principle.quoteIds.includes(id))
      .filter(({ principleIds }) => !principleIds.includes(principle.id))
      .map(({ id }) =>
        createFault(principle, 'quoteIds', `quote "${id}" lacks "${principle.id}" in principleIds`),
      ),
  );
}

export function checkReferences(content: LanguageContent): Fault[] {
  const { sections, quotes, themes, principles, glossary, misattributions } = content;
  return [
    ...quotes.flatMap((quote) => [
      ...checkIds(quote, 'sectionRef', [quote.sectionRef], sections),
      ...checkIds(quote, 'themeIds', quote.themeIds, themes),
      ...checkIds(quote, 'principleIds', quote.principleIds, principles),
    ]),
    ...[...principles, ...misattributions].flatMap((item) =>
      checkIds(item, 'quoteIds', item.quoteIds, quotes),
    ),
    ...glossary.flatMap((entry) => checkIds(entry, 'sectionRefs', entry.sectionRefs, sections)),
    ...checkCuratedQuotes(content),
  ];
}
