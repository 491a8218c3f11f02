import { sql } from 'drizzle-orm';

import type { Database } from './database';
import bundledMigrations from './migrations/statements.json';

function readSchemaVersion(database: Database): number {
  return database.values<[number]>(sql`pragma user_version`)[0]?.[0] ?? 0;
}

/**
 * Applies the pending `migrations` in one transaction. On failure it throws and leaves the
 * database as it was. `user_version` holds the number of applied migrations.
 */
export function migrateDatabase(
  database: Database,
  migrations: string[][] = bundledMigrations,
): void {
  const schemaVersion = readSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (schemaVersion === migrations.length) {
    return;
  }
  database.transaction((transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      transaction.run(sql.raw(statement));
    }
    transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
