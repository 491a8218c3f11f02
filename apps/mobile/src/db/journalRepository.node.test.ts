import { addCalendarDays } from '@portico/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildJournalEntry, insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { JOURNAL_PAGE_SIZE, listJournalEntries } from './journalRepository';
import type { LocalStore } from './LocalStore';
import { deleteRecord, saveRecord } from './recordRepository';

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

function searchBodies(query: string): string[] {
  return listJournalEntries(store, { query }).entries.map((entry) => entry.body);
}

describe('journal search', () => {
  it.each([
    ['coracao', 'Meu coração'],
    ['coraç', 'Meu coração'],
    ['CORAÇÃO', 'Meu coração'.normalize('NFD')],
    ['second first', 'first, then second'],
    ["don't", "I don't know"],
    ["don't", 'I don’t know'],
    ["d'agua", 'Copo D’água'],
    ['ᦺᦑᦟᦹᧉ', 'ᦺᦑᦟᦹᧉ'],
    ['ᦟᦲᧅ', 'ᦟᦲᧅ'],
    ['_', 'snake_case'],
    ['!', 'At last!'],
    ['"', 'He said "no"'],
    ['%', 'About 50% done'],
    ['50%', 'About 50% done'],
    ['*', 'A note*'],
    ['AND', 'this and that'],
    ['NEAR(', 'near (the river)'],
    ['body:x', 'body: x'],
    ['🌅', 'Dawn🌅'],
  ])('matches the query %s to only the body %s', (query, body) => {
    insertJournalEntry(store, { body });
    insertJournalEntry(store, { body: 'Unrelated text of 500 words' });

    expect(searchBodies(query)).toEqual([body]);
  });

  it('does not match the separated parts of a contraction', () => {
    insertJournalEntry(store, { body: "John said it's late" });

    expect(searchBodies("John's")).toEqual([]);
  });

  it('matches the title', () => {
    insertJournalEntry(store, { title: 'Lisbon', body: 'Rain' });

    expect(searchBodies('lisb')).toEqual(['Rain']);
  });

  it('follows an edit', () => {
    const id = insertJournalEntry(store, { body: 'before' });

    saveRecord(store, 'journalEntry', id, buildJournalEntry({ body: 'after' }));

    expect([searchBodies('before'), searchBodies('after')]).toEqual([[], ['after']]);
  });

  it('does not match a deleted entry whose rowid is reused', () => {
    deleteRecord(store, 'journalEntry', insertJournalEntry(store, { body: 'deleted' }));
    insertJournalEntry(store, { body: 'successor' });

    expect(searchBodies('deleted')).toEqual([]);
  });
});

describe('journal pages', () => {
  it('sorts by date before creation time', () => {
    insertJournalEntry(store, { body: 'newer date', date: '2027-01-08', createdAt: 1 });
    insertJournalEntry(store, { body: 'older date', date: '2027-01-07', createdAt: 2 });

    expect(searchBodies('')).toEqual(['newer date', 'older date']);
  });

  it('returns each entry once when sort keys are equal across a page boundary', () => {
    const expectedIds = Array.from({ length: JOURNAL_PAGE_SIZE + 5 }, () =>
      insertJournalEntry(store, { createdAt: 1 }),
    ).reverse();

    const firstPage = listJournalEntries(store);
    const secondPage = listJournalEntries(store, {}, firstPage.nextCursor);

    expect([...firstPage.entries, ...secondPage.entries].map((entry) => entry.id)).toEqual(
      expectedIds,
    );
  });

  it('has no next cursor when the entries fill exactly one page', () => {
    for (let index = 0; index < JOURNAL_PAGE_SIZE; index += 1) {
      insertJournalEntry(store, { date: addCalendarDays('2027-01-08', -index) });
    }

    expect(listJournalEntries(store).nextCursor).toBeNull();
  });
});
