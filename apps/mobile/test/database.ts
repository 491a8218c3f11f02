import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { Database } from '../src/db/database';
import type { LocalStore } from '../src/db/LocalStore';
import { openLocalStore } from '../src/db/openLocalStore';

export function createTestDatabase(filePath = ':memory:'): Database {
  return drizzle(new Sqlite(filePath));
}

export function createTestStore(filePath?: string): LocalStore {
  return openLocalStore(createTestDatabase(filePath));
}

/** Makes every later insert into `tableName` fail, as on a full disk. */
export function failInsertsInto(store: LocalStore, tableName: string): void {
  store.database.run(
    sql.raw(`create trigger fail_${tableName} before insert on ${tableName}
      begin select raise(abort, 'database or disk is full'); end`),
  );
}
