import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTemporaryDirectory } from '../../../api/test/createTemporaryDirectory';
import { buildRecordOfEachType } from '../../../api/test/recordBuilders';
import { buildJournalEntry, insertJournalEntry } from '../../test/builders/journalEntry';
import { createTestStore } from '../../test/database';
import { eraseUserRows, truncateWriteAheadLog } from './accountErasureRepository';
import { defineDeviceValue, getDeviceValue, setDeviceValue } from './deviceValueRepository';
import { saveJournalDraft } from './journalDraftRepository';
import { listJournalEntries } from './journalRepository';
import type { LocalStore } from './LocalStore';
import { putRecords } from './recordRepository';
import { getSettings, IS_ONBOARDED, updateSettings } from './settingsRepository';

function insertDraft(store: LocalStore, body: string): void {
  const values = { ...buildJournalEntry({ body }), title: '' };
  saveJournalDraft(store, { id: 'draft', baseText: null, values });
}

function listNonEmptyTables({ database }: LocalStore): string[] {
  return database
    .all<{ name: string }>(
      sql`select name from pragma_table_list where type = 'table' and name not like 'sqlite%'`,
    )
    .map(({ name }) => name)
    .filter((name) => database.all(sql`select 1 from ${sql.identifier(name)}`).length > 0);
}

describe('eraseUserRows', () => {
  it('empties every table except device_values', () => {
    const store = createTestStore();
    putRecords(store, buildRecordOfEachType(), 'pending');
    insertDraft(store, 'draft');

    eraseUserRows(store, []);

    expect(listNonEmptyTables(store)).toEqual(['device_values']);
  });

  it('leaves no journal text in the database files after a checkpoint', () => {
    const directory = createTemporaryDirectory();
    const store = createTestStore(path.join(directory, 'portico.db'));
    insertJournalEntry(store, { body: 'confidential' });
    insertDraft(store, 'confidential');

    eraseUserRows(store, []);
    truncateWriteAheadLog(store);

    const matchingFileNames = readdirSync(directory).filter((fileName) =>
      readFileSync(path.join(directory, fileName)).includes('confidential'),
    );
    expect(matchingFileNames).toEqual([]);
  });

  it('leaves a working search index', () => {
    const store = createTestStore();
    insertJournalEntry(store, { body: 'old virtue' });

    eraseUserRows(store, []);
    insertJournalEntry(store, { body: 'new virtue' });

    expect(listJournalEntries(store, { query: 'virtue' }).entries).toMatchObject([
      { body: 'new virtue' },
    ]);
  });

  it('keeps the language', () => {
    const store = createTestStore();
    updateSettings(store, { language: 'pt', morningTime: '07:00' });

    eraseUserRows(store, []);

    expect(getSettings(store)).toEqual({ language: 'pt', morningTime: null, eveningTime: null });
  });

  it.each(['installId', 'themePreference', 'entitlement'])('keeps the device value %s', (name) => {
    const store = createTestStore();
    const deviceValue = defineDeviceValue(name, 'default');
    setDeviceValue(store, deviceValue, 'stored');

    eraseUserRows(store, []);

    expect(getDeviceValue(store, deviceValue)).toBe('stored');
  });

  it('notifies the subscribers of an erased device value', () => {
    const store = createTestStore();
    setDeviceValue(store, IS_ONBOARDED, true);
    const handleChange = vi.fn();
    store.subscribeToChanges([IS_ONBOARDED.key], handleChange);

    eraseUserRows(store, []);

    expect(handleChange).toHaveBeenCalledOnce();
  });
});
