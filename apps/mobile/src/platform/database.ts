import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
import memoize from 'lodash/memoize';

import type { Database } from '../db/database';

export function openExpoDatabase(): Database {
  // FTS5 owns internal statements. Finalizing them when the connection closes frees them twice.
  const client = openDatabaseSync('portico.db', { finalizeUnusedStatementsBeforeClosing: false });
  // drizzle prepares `begin` and `commit` for every transaction, and nothing finalizes them.
  client.prepareSync = memoize(client.prepareSync.bind(client));
  return drizzle(client);
}
