import { RECORD_TYPES } from '@portico/core';
import { notInArray, sql } from 'drizzle-orm';

import { defineDeviceValue, type DeviceValue, setDeviceValue } from './deviceValueRepository';
import { INSTALL_ID } from './identityRepository';
import type { LocalStore } from './LocalStore';
import { TABLES_BY_RECORD_TYPE } from './recordStatements';
import { journalDrafts } from './schema/journal';
import { recordVersions } from './schema/recordVersions';
import { deviceValues } from './schema/settings';
import { DEFAULT_LANGUAGE, getSettings } from './settingsRepository';

export type DeviceValueKey = DeviceValue<unknown>['key'];

/** The last completed step of an erasure. It is stored so that the next launch can resume. */
export const ERASURE_STAGE = defineDeviceValue<
  'deletionRequested' | 'deletionConfirmed' | 'rowsErased' | null
>('erasureStage', null);

/** These describe the phone or its app store account, not the user's records. */
const PERMANENT_KEYS: DeviceValueKey[] = [
  INSTALL_ID.key,
  'device:themePreference',
  'device:entitlement',
];

/** Deletes all records, tombstones, drafts and device values but `retainedKeys`. Keeps the language. */
export function eraseUserRows(store: LocalStore, retainedKeys: readonly DeviceValueKey[]): void {
  const { database } = store;
  const { language } = getSettings(store);
  const isErased = notInArray(deviceValues.key, [...PERMANENT_KEYS, ...retainedKeys]);
  const erasedKeys = database
    .select({ key: deviceValues.key })
    .from(deviceValues)
    .where(isErased)
    .all()
    .map(({ key }) => key as DeviceValueKey);

  store.runTransaction([...RECORD_TYPES, 'journalDraft', 'syncQueue', ...erasedKeys], () => {
    for (const table of [...Object.values(TABLES_BY_RECORD_TYPE), recordVersions, journalDrafts]) {
      database.delete(table).run();
    }
    // FTS5 keeps the words of deleted rows until it merges their index segments.
    database.run(sql`insert into journal_search (journal_search) values ('delete-all')`);
    database.delete(deviceValues).where(isErased).run();
    setDeviceValue(store, DEFAULT_LANGUAGE, language);
    setDeviceValue(store, ERASURE_STAGE, 'rowsErased');
  });
}

/** Earlier frames of the write-ahead log still hold the erased rows. */
export function truncateWriteAheadLog(store: LocalStore): void {
  store.database.all(sql`pragma wal_checkpoint(truncate)`);
}
