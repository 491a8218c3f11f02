import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { findDatabaseId, openDatabase, replaceDatabaseId } from '../db/database';
import { backUpDatabase } from './backUpDatabase';

function listDatabaseFiles(databasePath: string): string[] {
  return ['', '-wal', '-shm'].map((suffix) => databasePath + suffix).filter(existsSync);
}

function assertValidBackup(backupPath: string): void {
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(backupPath, { readonly: true });
    // Throws for a SQLite file of another application.
    findDatabaseId(drizzle(connection));
    const integrity = String(connection.pragma('integrity_check', { simple: true }));
    if (integrity !== 'ok') {
      throw new Error(integrity);
    }
  } catch (cause) {
    throw new Error(`${backupPath} is not a valid backup: ${String(cause)}`, { cause });
  } finally {
    connection?.close();
  }
}

/** Only a lock counts: a corrupt file fails differently, and is the usual reason for a restore. */
function isDatabaseInUse(databasePath: string): boolean {
  if (!existsSync(databasePath)) {
    return false;
  }
  const connection = new Sqlite(databasePath, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK');
    return false;
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    connection.close();
  }
}

function archiveDatabase(databasePath: string): string | undefined {
  const filePaths = listDatabaseFiles(databasePath);
  if (filePaths.length === 0) {
    return undefined;
  }
  const archiveDirectory = mkdtempSync(`${databasePath}.replaced-`);
  for (const filePath of filePaths) {
    renameSync(filePath, path.join(archiveDirectory, path.basename(filePath)));
  }
  return archiveDirectory;
}

/**
 * Replaces the database of a stopped server with a copy of the backup that has a new database id.
 * Deletes neither: returns the directory that the previous database, if any, was moved to.
 */
export function restoreDatabase(databasePath: string, backupPath: string): string | undefined {
  assertValidBackup(backupPath);
  if (isDatabaseInUse(databasePath)) {
    throw new Error(`${databasePath} is in use: stop the server before a restore`);
  }
  const stagingPath = `${databasePath}.staging-${process.pid}`;
  try {
    backUpDatabase(backupPath, stagingPath);
    const stagingDatabase = openDatabase(stagingPath);
    replaceDatabaseId(stagingDatabase);
    stagingDatabase.$client.close();

    const archiveDirectory = archiveDatabase(databasePath);
    renameSync(stagingPath, databasePath);
    return archiveDirectory;
  } finally {
    listDatabaseFiles(stagingPath).forEach((filePath) => rmSync(filePath));
  }
}
