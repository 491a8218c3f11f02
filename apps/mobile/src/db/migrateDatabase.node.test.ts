import path from 'node:path';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDatabase } from '../../test/database';
import type { Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import bundledMigrations from './migrations/statements.json';

const firstMigration = ['create table notes (body text)', "insert into notes values ('first')"];
const secondMigration = ["insert into notes values ('second')"];

let database: Database;

beforeEach(() => {
  database = createTestDatabase();
  migrateDatabase(database, [firstMigration]);
});

function listBodies(): unknown[] {
  return database.values(sql`select body from notes`).flat();
}

describe('migrateDatabase', () => {
  it('applies each migration once', () => {
    migrateDatabase(database, [firstMigration, secondMigration]);
    migrateDatabase(database, [firstMigration, secondMigration]);

    expect(listBodies()).toEqual(['first', 'second']);
  });

  it('rolls back a failed migration', () => {
    expect(() =>
      migrateDatabase(database, [firstMigration, ['delete from notes', 'invalid sql']]),
    ).toThrow();

    expect(listBodies()).toEqual(['first']);
  });

  it('refuses a database from a newer release', () => {
    expect(() => migrateDatabase(database, [])).toThrow(
      'schema version 1 is newer than the supported version 0',
    );
  });
});

describe('bundled migrations', () => {
  it('match the SQL files', () => {
    const files = readMigrationFiles({ migrationsFolder: path.join(__dirname, 'migrations') });

    expect(bundledMigrations).toEqual(
      files.map((file) => file.sql.map((statement) => statement.trim())),
    );
  });
});
