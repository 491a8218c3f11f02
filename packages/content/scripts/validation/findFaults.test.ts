import { describe, expect, it } from 'vitest';

import type { Fault } from './fault';
import { findFaults } from './findFaults';
import { readDataFiles } from './readDataFiles';

const shippedFiles = readDataFiles();

function findFaultsAfterEdit(file: string, pattern: string, replacement: string): Fault[] {
  const editedText = (shippedFiles.get(file) ?? '').replace(pattern, replacement);
  return findFaults(new Map(shippedFiles).set(file, editedText));
}

describe('findFaults', () => {
  it('finds no fault in the shipped content', () => {
    expect(findFaults(shippedFiles)).toEqual([]);
  });

  it('reports a missing file without the references to its items', () => {
    const dataFiles = new Map(shippedFiles);
    dataFiles.delete('pt/sections/04.json');
    expect(findFaults(dataFiles)).toEqual([
      { file: 'pt/sections/04.json', message: 'file is missing' },
    ]);
  });

  it('skips the language comparison when an English file is malformed', () => {
    const faults = findFaultsAfterEdit('en/quotes/02.json', '[', '');
    expect(faults).toMatchObject([{ file: 'en/quotes/02.json' }]);
  });

  it('runs the single-language checks on a translation', () => {
    const faults = findFaultsAfterEdit('pt/quotes/02.json', '"text": "', '"text": "Extra ');
    expect(faults).toMatchObject([{ file: 'pt/quotes/02.json', id: '2.1-a', field: 'text' }]);
  });

  it('compares a translation with English', () => {
    const faults = findFaultsAfterEdit('es/books.json', '"premium": false', '"premium": true');
    expect(faults).toMatchObject([{ file: 'es/books.json', id: 1, field: 'premium' }]);
  });
});
