import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

/**
 * Writes a consistent snapshot of the database to a new file, while the server keeps writing.
 * `backupPath` appears only when the snapshot is complete.
 */
export function backUpDatabase(databasePath: string, backupPath: string): void {
  if (!existsSync(databasePath)) {
    throw new Error(`${databasePath} does not exist`);
  }
  if (existsSync(backupPath)) {
    throw new Error(`${backupPath} already exists`);
  }
  mkdirSync(path.dirname(backupPath), { recursive: true, mode: 0o700 });
  const partialPath = `${backupPath}.partial`;
  const connection = new Sqlite(databasePath, { readonly: true });
  const fileDescriptor = openSync(partialPath, 'w', 0o600);
  try {
    // Unlike SQLite's backup API, VACUUM INTO does not restart when another process writes.
    connection.prepare('VACUUM INTO ?').run(partialPath);
    fsyncSync(fileDescriptor);
    renameSync(partialPath, backupPath);
  } finally {
    closeSync(fileDescriptor);
    connection.close();
    rmSync(partialPath, { force: true });
  }
}
