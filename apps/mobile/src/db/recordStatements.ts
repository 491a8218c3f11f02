import type { RecordType } from '@portico/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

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

interface WriteStatement {
  run: (values: Record<string, unknown>) => unknown;
}

interface RecordTableStatements {
  selectData: { get: (values: { id: string }) => unknown };
  upsertRow: WriteStatement;
  deleteRow: WriteStatement;
}

function prepareUpsert(
  database: Database,
  table: SQLiteTable,
  keyColumns: SQLiteColumn[],
): WriteStatement {
  const { rowId, ...columns } = getTableColumns(table);
  const updatedColumns = omitBy(columns, (column: SQLiteColumn) => keyColumns.includes(column));
  const statement = database
    .insert(table)
    .values(mapValues(columns, (_column, field) => sql.placeholder(field)))
    .onConflictDoUpdate({
      target: keyColumns,
      set: mapValues(updatedColumns, (column) => sql`excluded.${sql.identifier(column.name)}`),
    })
    .prepare();
  // Every placeholder needs a value, so an absent optional field is bound as null.
  return {
    run: (values) => statement.run(mapValues(columns, (_column, field) => values[field] ?? null)),
  };
}

function prepareTableStatements(database: Database, table: RecordTable): RecordTableStatements {
  const { rowId, id, updatedAt, ...dataColumns } = getTableColumns(table);
  const hasId = eq(table.id, sql.placeholder('id'));
  return {
    selectData: database.select(dataColumns).from(table).where(hasId).prepare(),
    upsertRow: prepareUpsert(database, table, [table.id]),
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
  upsertVersion: prepareUpsert(database, recordVersions, [recordVersions.type, recordVersions.id]),
}));
