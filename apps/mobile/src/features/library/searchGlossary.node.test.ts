import type { GlossaryEntry } from '@portico/content';
import { extractSearchWords } from '@portico/core';
import { describe, expect, it } from 'vitest';

import { searchGlossary } from './searchGlossary';

function buildEntry(name: string, definition: string): GlossaryEntry {
  return { id: name, kind: 'term', name, definition, sectionRefs: [] };
}

const ENTRIES = [
  buildEntry('Sócrates', 'Filósofo de Atenas.'),
  buildEntry('Platón', 'Discípulo de Sócrates.'),
  buildEntry('Átomos', 'La física de Epicuro.'),
];

function searchNames(query: string): string[] {
  return searchGlossary(ENTRIES, extractSearchWords(query)).map(({ name }) => name);
}

describe('searchGlossary', () => {
  it('sorts all entries by unaccented name for an empty query', () => {
    expect(searchNames('')).toEqual(['Átomos', 'Platón', 'Sócrates']);
  });

  it('ignores case and accents', () => {
    expect(searchNames('ATOMOS')).toEqual(['Átomos']);
  });

  it('ranks a name match above a definition match', () => {
    expect(searchNames('sócrates')).toEqual(['Sócrates', 'Platón']);
  });

  it('requires every word, in any order', () => {
    expect(searchNames('atenas sócrates')).toEqual(['Sócrates']);
  });
});
