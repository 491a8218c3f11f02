import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { LocalStore } from './LocalStore';
import { migrateDatabase } from './migrateDatabase';

/** Configures and migrates `database`. Throws without changing any data if a migration fails. */
export function openLocalStore(database: Database): LocalStore {
  database.all(sql`pragma journal_mode = wal`);
  // Overwrites deleted rows, so that removed journal text does not remain in free pages.
  database.all(sql`pragma secure_delete = on`);
  migrateDatabase(database);
  return new LocalStore(database);
}
