import type { ReplacedVersion } from '@portico/core';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

/** Has one row. A restore replaces it, which invalidates every cursor. */
export const databaseIdentity = sqliteTable('database_identity', {
  id: text('id').primaryKey(),
});

export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  /** Null from the deletion of the account until its rows are purged. */
  email: text('email').unique(),
  createdAt: integer('created_at').notNull(),
});

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    email: text('email').primaryKey(),
    /** Null once the code is used. */
    codeHmac: text('code_hmac'),
    sentAt: integer('sent_at').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    /** The times of recent failed attempts, across codes. */
    failureTimes: text('failure_times', { mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [index('sign_in_codes_sent_at').on(table.sentAt)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    keyHash: text('key_hash').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Refresh tokens of an earlier generation are invalid. */
    minGeneration: integer('min_generation').notNull(),
  },
  (table) => [index('sessions_user_id').on(table.userId)],
);

export const accessTokens = sqliteTable(
  'access_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    sessionKeyHash: text('session_key_hash')
      .notNull()
      .references(() => sessions.keyHash, { onDelete: 'cascade' }),
    expiresAt: integer('expires_at').notNull(),
  },
  (table) => [index('access_tokens_session_key_hash').on(table.sessionKeyHash)],
);

export const records = sqliteTable(
  'records',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text('type').notNull(),
    id: text('id').notNull(),
    /** Counts the writes of one user. Each write of the record assigns the next number. */
    sequence: integer('sequence').notNull(),
    deviceId: text('device_id').notNull(),
    replacedVersions: text('replaced_versions', { mode: 'json' })
      .$type<ReplacedVersion[]>()
      .notNull(),
    /** The validated record, exactly as a pull returns it. */
    json: text('json').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('records_user_id_sequence').on(table.userId, table.sequence),
  ],
);
