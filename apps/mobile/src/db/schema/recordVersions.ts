import type { RecordType } from '@portico/core';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * `pending` records form the sync queue. `rejected` records were refused by the server. `local` is
 * a guest's tombstone of a record that was never synced: it is not pushed, and a pull replaces it.
 */
export type SyncStatus = 'pending' | 'synced' | 'rejected' | 'local';

/** One row per record of any type. After a delete, this row alone remains as the tombstone. */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** The server version this one derives from: null if never synced, 1 if imported, 0 if unknown. */
    baseUpdatedAt: integer('base_updated_at'),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    syncStatus: text('sync_status').$type<SyncStatus>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('record_versions_by_sync_status').on(table.syncStatus),
  ],
);
