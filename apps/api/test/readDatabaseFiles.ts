import { readFileSync } from 'node:fs';

import type { TestServer } from './startTestServer';

/** Returns the bytes of the SQLite file and its write-ahead log. */
export function readDatabaseFiles(server: TestServer): Buffer {
  const { DATABASE_PATH } = server.getDependencies().config;
  return Buffer.concat([readFileSync(DATABASE_PATH), readFileSync(`${DATABASE_PATH}-wal`)]);
}
