import type { RecordType } from '@portico/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';

import { cacheStatements, type Database } from './database';
import { checkIns, habits } from './schema/habits';
import { journalEntries } from './schema/journal';
import {
  bookProgress,
  completions,
  episodeProgress,
  exercisesDone,
  savedQuotes,
} from './schema/progress';
import { recordVersions } from './schema/recordVersions';
import { settings } from './schema/settings';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

export const TABLES_BY_RECORD_TYPE: Record<RecordType, RecordTable> = {
  settings,
  journalEntry: journalEntries,
  habit: habits,
  checkIn: checkIns,
  savedQuote: savedQuotes,
  exerciseDone: exercisesDone,
  bookProgress,
  episodeProgress,
  completion: completions,
};

type BatchUpsert = (rows: readonly object[]) => void;

interface RecordTableStatements {
  selectData: { get: (values: { id: string }) => unknown };
  upsertRows: BatchUpsert;
  deleteRow: { run: (values: { id: string }) => unknown };
}

/**
 * Binds all rows as one JSON array, in which an absent field becomes null. One statement per row
 * is several times slower, because FTS5 writes an index segment after every statement.
 */
function prepareBatchUpsert(
  database: Database,
  table: SQLiteTable,
  keyColumns: SQLiteColumn[],
): BatchUpsert {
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

function prepareTableStatements(database: Database, table: RecordTable): RecordTableStatements {
  const { rowId, id, updatedAt, ...dataColumns } = getTableColumns(table);
  const hasId = eq(table.id, sql.placeholder('id'));
  return {
    selectData: database.select(dataColumns).from(table).where(hasId).prepare(),
    upsertRows: prepareBatchUpsert(database, table, [table.id]),
    deleteRow: database.delete(table).where(hasId).prepare(),
  };
}

const STATEMENT_GETTERS = mapValues(TABLES_BY_RECORD_TYPE, (table) =>
  cacheStatements((database) => prepareTableStatements(database, table)),
);

export function getRecordStatements(database: Database, type: RecordType): RecordTableStatements {
  return STATEMENT_GETTERS[type](database);
}

export const getVersionStatements = cacheStatements((database) => ({
  selectVersion: database
    .select()
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.type, sql.placeholder('type')),
        eq(recordVersions.id, sql.placeholder('id')),
      ),
    )
    .prepare(),
  upsertVersions: prepareBatchUpsert(database, recordVersions, [
    recordVersions.type,
    recordVersions.id,
  ]),
}));
