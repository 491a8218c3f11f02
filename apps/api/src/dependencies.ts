import type { Logger } from 'pino';

import { type CodeStore, createCodeStore } from './auth/codeStore';
import { createSessionStore, type SessionStore } from './auth/sessionStore';
import type { Config } from './config';
import { type Database, getOrCreateDatabaseId, openDatabase } from './db/database';
import { type CommitWrite, createGroupCommitter } from './db/groupCommit';
import { createEmailSender, type SendEmail } from './mail/mailer';
import { createRecordStore, type RecordStore } from './sync/recordStore';

export interface Dependencies {
  config: Config;
  logger: Logger;
  /** Returns epoch milliseconds. */
  getTime: () => number;
  database: Database;
  databaseId: string;
  commitWrite: CommitWrite;
  codeStore: CodeStore;
  sessionStore: SessionStore;
  recordStore: RecordStore;
  sendEmail: SendEmail;
}

/** Opens the database, which the caller closes. */
export function createDependencies(config: Config, logger: Logger): Dependencies {
  const database = openDatabase(config.DATABASE_PATH);
  return {
    config,
    logger,
    getTime: Date.now,
    database,
    databaseId: getOrCreateDatabaseId(database),
    commitWrite: createGroupCommitter(database),
    codeStore: createCodeStore(database, config.AUTH_SECRET),
    sessionStore: createSessionStore(database, config.AUTH_SECRET),
    recordStore: createRecordStore(database),
    sendEmail: createEmailSender(config, logger),
  };
}
