import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { LocalStore } from './LocalStore';
import { migrateDatabase } from './migrateDatabase';

/** Configures and migrates `database`. Throws without changing any data if a migration fails. */
export function openLocalStore(database: Database): LocalStore {
  database.all(sql`pragma journal_mode = wal`);
  // The defaults of these three differ between expo-sqlite and the driver that tests use.
  database.run(sql`pragma synchronous = full`);
  database.run(sql`pragma temp_store = memory`);
  database.run(sql`pragma cache_size = -16000`);
  // Overwrites deleted rows, so that removed journal text does not remain in free pages.
  database.all(sql`pragma secure_delete = on`);
  migrateDatabase(database);
  return new LocalStore(database);
}
