import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../db/database';

export function openExpoDatabase(): Database {
  // FTS5 owns internal statements. Finalizing them when the connection closes frees them twice.
  return drizzle(openDatabaseSync('portico.db', { finalizeUnusedStatementsBeforeClosing: false }));
}
