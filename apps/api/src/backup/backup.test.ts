import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { readError } from '../../test/httpClient';
import { buildEntry } from '../../test/recordBuilders';
import { runBackupCommand } from '../../test/serverProcess';
import { setUpSession, setUpTestServer } from '../../test/setUpTestServer';
import { openDatabase } from '../db/database';
import { backUpDatabase } from './backUpDatabase';
import { restoreDatabase } from './restoreDatabase';

let databasePath: string;
let backupPath: string;

beforeEach(() => {
  const directory = createTemporaryDirectory();
  databasePath = path.join(directory, 'portico.sqlite');
  backupPath = path.join(directory, 'backup.sqlite');
  openDatabase(databasePath).$client.close();
  backUpDatabase(databasePath, backupPath);
});

describe('backUpDatabase', () => {
  it('refuses to overwrite a file', () => {
    expect(() => backUpDatabase(databasePath, backupPath)).toThrow('already exists');
  });

  it('refuses a database that does not exist', () => {
    expect(() => backUpDatabase(`${databasePath}.typo`, backupPath)).toThrow('does not exist');
  });
});

describe('restoreDatabase', () => {
  it('restores the records at the time of the backup', async () => {
    const { server, session } = await setUpSession();
    const entry = buildEntry('before');
    await server.pushRecords(session, [entry]);
    const onlineBackupPath = server.backUpDatabase();
    await server.pushRecords(session, [buildEntry('after')]);
    server.restoreDatabase(onlineBackupPath);
    expect(await server.pullAllRecords(session)).toEqual([entry]);
  });

  it('invalidates every cursor', async () => {
    const { server, session } = await setUpSession();
    const { cursor } = await server.pullPage(session);
    server.restoreDatabase(server.backUpDatabase());
    const response = await server.requestPage(session, cursor);
    expect(readError(response)).toEqual({ status: 409, code: 'cursor_invalid' });
  });

  it('leaves the backup file unchanged', () => {
    const expectedBytes = readFileSync(backupPath);
    restoreDatabase(databasePath, backupPath);
    expect(readFileSync(backupPath).equals(expectedBytes)).toBe(true);
  });

  it('archives the previous database even if it is corrupt', () => {
    writeFileSync(databasePath, 'corrupt');
    const archiveDirectory = String(restoreDatabase(databasePath, backupPath));
    expect(readFileSync(path.join(archiveDirectory, 'portico.sqlite'), 'utf8')).toBe('corrupt');
  });

  it.each([
    ['empty', 0],
    ['truncated', 20_000],
  ])('leaves the database unchanged if the backup is %s', (_description, byteCount) => {
    const expectedBytes = readFileSync(databasePath);
    writeFileSync(backupPath, readFileSync(backupPath).subarray(0, byteCount));
    expect(() => restoreDatabase(databasePath, backupPath)).toThrow('is not a valid backup');
    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  });

  it('refuses to run while a server has the database open', async () => {
    const { DATABASE_PATH } = (await setUpTestServer()).getDependencies().config;
    await expect(runBackupCommand('restore', backupPath, { DATABASE_PATH })).rejects.toThrow(
      'stop the server before a restore',
    );
  });
});
