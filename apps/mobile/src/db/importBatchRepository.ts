import { type LiveRecord, RECORD_TYPES, type RecordType } from '@portico/core';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

import { cacheStatements, type Database } from './database';
import type { LocalStore } from './LocalStore';
import { TABLES_BY_RECORD_TYPE } from './recordStatements';
import { recordVersions } from './schema/recordVersions';

/** The returned function binds all `rows` as one JSON array. An absent field is stored as null. */
function prepareBatchUpsert(
  database: Database,
  table: SQLiteTable,
  keyColumns: SQLiteColumn[],
): (rows: object[]) => void {
  const columns = getTableColumns(table);
  const { rowId, ...updatedColumns } = columns;
  const fieldValues = Object.keys(columns).map((field) => `json_extract(value, '$.${field}')`);
  const statement = database
    .insert(table)
    // Without a where clause, SQLite parses "on conflict" as a join constraint.
    .select(
      sql`select ${sql.raw(fieldValues.join())} from json_each(${sql.placeholder('rowsJson')}) where true`,
    )
    .onConflictDoUpdate({
      target: keyColumns,
      set: mapValues(updatedColumns, (column) => sql`excluded.${sql.identifier(column.name)}`),
    })
    .prepare();
  return (rows) => statement.run({ rowsJson: JSON.stringify(rows) });
}

const getStatements = cacheStatements((database) => ({
  upsertVersions: prepareBatchUpsert(database, recordVersions, [
    recordVersions.type,
    recordVersions.id,
  ]),
  getRowsUpsert: memoize((type: RecordType) => {
    const table = TABLES_BY_RECORD_TYPE[type];
    return prepareBatchUpsert(database, table, [table.id]);
  }),
}));

/**
 * Has the effect of `putRecord(store, record, 'pending')` for each record, in one transaction. It
 * runs one statement per table, because FTS5 writes an index segment after every statement.
 */
export function putPendingRecords(store: LocalStore, records: readonly LiveRecord[]): void {
  const { upsertVersions, getRowsUpsert } = getStatements(store.database);
  const types = RECORD_TYPES.filter((type) => records.some((record) => record.type === type));
  store.runTransaction([...types, 'syncQueue'], () => {
    for (const type of types) {
      const upsertRows = getRowsUpsert(type);
      upsertRows(
        records
          .filter((record) => record.type === type)
          .map(({ id, updatedAt, data }) => ({ id, updatedAt, ...data })),
      );
    }
    upsertVersions(records.map(({ data, ...version }) => ({ syncStatus: 'pending', ...version })));
  });
}
