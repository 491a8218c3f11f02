import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

import { databaseIdentity } from './schema';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Opens the SQLite file, creating it if necessary, and applies pending migrations. */
export function openDatabase(databasePath: string): Database {
  try {
    mkdirSync(path.dirname(databasePath), { recursive: true, mode: 0o700 });
    const connection = new Sqlite(databasePath);
    // Only two typical entries fit in a default 4 KB page, which wastes space and write calls.
    connection.pragma('page_size = 16384');
    connection.pragma('journal_mode = WAL');
    // Clients clear their queue on acknowledgement, so a commit must survive a power loss.
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    // Overwrites deleted journal text instead of leaving it in free pages.
    connection.pragma('secure_delete = ON');
    const database = drizzle(connection);
    migrate(database, { migrationsFolder: path.join(__dirname, 'migrations') });
    return database;
  } catch (cause) {
    throw new Error(`Cannot open the database ${databasePath}: ${String(cause)}`, { cause });
  }
}

export function findDatabaseId(database: Database): string | undefined {
  return database.select().from(databaseIdentity).get()?.id;
}

export function getOrCreateDatabaseId(database: Database): string {
  return findDatabaseId(database) ?? replaceDatabaseId(database);
}

export function replaceDatabaseId(database: Database): string {
  const id = randomUUID();
  database.transaction((transaction) => {
    transaction.delete(databaseIdentity).run();
    transaction.insert(databaseIdentity).values({ id }).run();
  });
  return id;
}

/** Returns whether `error` is a storage fault, such as a full disk, rather than a defect. */
export function isStorageError(error: Error): boolean {
  return 'code' in error && /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/.test(String(error.code));
}
