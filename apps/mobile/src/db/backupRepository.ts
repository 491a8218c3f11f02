import { type LiveRecord, RECORD_TYPES, type RecordType, TRANSFER_BATCH_SIZE } from '@portico/core';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import memoize from 'lodash/memoize';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { TABLES_BY_RECORD_TYPE } from './recordStatements';
import { recordVersions } from './schema/recordVersions';

const { syncStatus, ...versionColumns } = getTableColumns(recordVersions);

const getStatements = cacheStatements((database) => ({
  getPageStatement: memoize((type: RecordType) => {
    const table = TABLES_BY_RECORD_TYPE[type];
    const { rowId, id, updatedAt, ...dataColumns } = getTableColumns(table);
    return database
      .select({ ...versionColumns, data: dataColumns })
      .from(recordVersions)
      .innerJoin(table, eq(table.id, recordVersions.id))
      .where(
        and(
          eq(recordVersions.type, type),
          eq(recordVersions.deleted, false),
          gt(recordVersions.id, sql.placeholder('afterId')),
        ),
      )
      .orderBy(recordVersions.id)
      .limit(TRANSFER_BATCH_SIZE)
      .prepare();
  }),
}));

/** Yields all live records in non-empty pages. A `missed` check-in has no live version, so it is omitted. */
export function* iterateBackupPages(store: LocalStore): Generator<LiveRecord[]> {
  for (const type of RECORD_TYPES) {
    const statement = getStatements(store.database).getPageStatement(type);
    let page = statement.all({ afterId: '' });
    while (page.length > 0) {
      yield page as LiveRecord[];
      page = statement.all({ afterId: page.at(-1)?.id });
    }
  }
}
