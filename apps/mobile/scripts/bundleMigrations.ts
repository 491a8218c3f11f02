import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro cannot import .sql files, so the app reads the statements of each migration from JSON.
const migrationsDirectory = path.join(__dirname, '../src/db/migrations');
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(migrationsDirectory, 'statements.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
