import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous drizzle connection. The app opens one and never closes it. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/**
 * Returns a getter that runs `prepareStatements` once per connection. drizzle's Expo driver does
 * not finalize statements, so every query that runs repeatedly is prepared through this function.
 */
export function cacheStatements<Statements>(
  prepareStatements: (database: Database) => Statements,
): (database: Database) => Statements {
  const statementsByDatabase = new WeakMap<Database, Statements>();
  return (database) => {
    let statements = statementsByDatabase.get(database);
    if (statements === undefined) {
      statements = prepareStatements(database);
      statementsByDatabase.set(database, statements);
    }
    return statements;
  };
}
