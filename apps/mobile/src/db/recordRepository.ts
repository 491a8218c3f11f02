import type { RecordData, RecordType, SyncRecord } from '@portico/core';
import partition from 'lodash/partition';

import type { LocalStore } from './LocalStore';
import { getRecordStatements, getVersionStatements } from './recordStatements';
import type { recordVersions, SyncStatus } from './schema/recordVersions';

export type RecordVersion = typeof recordVersions.$inferSelect;

export function getRecordVersion(
  store: LocalStore,
  type: RecordType,
  id: string,
): RecordVersion | null {
  return getVersionStatements(store.database).selectVersion.get({ type, id }) ?? null;
}

/** Returns the `data` of a record, or null if it is deleted or unknown. */
export function getRecordData<Type extends RecordType>(
  store: LocalStore,
  type: Type,
  id: string,
): RecordData<Type> | null {
  const data = getRecordStatements(store.database, type).selectData.get({ id });
  return (data as RecordData<Type> | undefined) ?? null;
}

/** Returns a record or its tombstone, or null if the device has never held it. */
export function getRecord<Type extends RecordType>(
  store: LocalStore,
  type: Type,
  id: string,
): SyncRecord<Type> | null {
  const version = getRecordVersion(store, type, id);
  if (!version) {
    return null;
  }
  const { syncStatus, ...fields } = version;
  return {
    ...fields,
    data: version.deleted ? null : getRecordData(store, type, id),
  } as SyncRecord<Type>;
}

export function putRecordVersions(store: LocalStore, versions: readonly RecordVersion[]): void {
  store.runTransaction(['syncQueue'], () =>
    getVersionStatements(store.database).upsertVersions(versions),
  );
}

/** Stores `records`, which must be distinct, exactly as given. Rows and `syncStatus` commit together. */
export function putRecords(
  store: LocalStore,
  records: readonly SyncRecord[],
  syncStatus: SyncStatus,
): void {
  const types = [...new Set(records.map((record) => record.type))];
  store.runTransaction(types, () => {
    for (const type of types) {
      const { upsertRows, deleteRow } = getRecordStatements(store.database, type);
      const [tombstones, liveRecords] = partition(
        records.filter((record) => record.type === type),
        'deleted',
      );
      tombstones.forEach(({ id }) => deleteRow.run({ id }));
      upsertRows(liveRecords.map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt })));
    }
    putRecordVersions(
      store,
      records.map(({ data, ...version }) => ({ ...version, syncStatus })),
    );
  });
}

function putLocalEdit<Type extends RecordType>(
  store: LocalStore,
  type: Type,
  id: string,
  data: RecordData<Type> | null,
): void {
  const previousVersion = getRecordVersion(store, type, id);
  const record = {
    type,
    id,
    // An edit always supersedes the version it replaces, even if the device clock is behind.
    updatedAt: Math.max(Date.now(), (previousVersion?.updatedAt ?? 0) + 1),
    baseUpdatedAt: previousVersion?.baseUpdatedAt ?? null,
    deleted: data === null,
    data,
  };
  putRecords(store, [record as SyncRecord], 'pending');
}

/** Creates or updates a record as a local edit, and queues it for sync. */
export function saveRecord<Type extends RecordType>(
  store: LocalStore,
  type: Type,
  id: string,
  data: RecordData<Type>,
): void {
  putLocalEdit(store, type, id, data);
}

/** Replaces a record with a tombstone, and queues the tombstone for sync. */
export function deleteRecord(store: LocalStore, type: RecordType, id: string): void {
  putLocalEdit(store, type, id, null);
}
