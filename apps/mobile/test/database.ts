import Sqlite from 'better-sqlite3';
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
