import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { eq, isNull } from 'drizzle-orm';

import type { Database } from '../db/database';
import { records, sessions, signInCodes, users } from '../db/schema';

const PURGE_BATCH_SIZE = 500;

export function getOrCreateUserId(database: Database, email: string, now: number): string {
  const user =
    database.select().from(users).where(eq(users.email, email)).get() ??
    database.insert(users).values({ id: randomUUID(), email, createdAt: now }).returning().get();
  return user.id;
}

/** Revokes every token and removes the email, after which no request can reach the user's records. */
export function markUserDeleted(database: Database, userId: string): void {
  database.transaction((transaction) => {
    const email = transaction.select().from(users).where(eq(users.id, userId)).get()?.email;
    if (email) {
      transaction.delete(signInCodes).where(eq(signInCodes.email, email)).run();
    }
    // A foreign key cascades to the access tokens.
    transaction.delete(sessions).where(eq(sessions.userId, userId)).run();
    transaction.update(users).set({ email: null }).where(eq(users.id, userId)).run();
  });
}

/** Deletes in batches, because one statement for a large account would block every other request. */
async function purgeUser(database: Database, userId: string): Promise<void> {
  const deleteBatchQuery = database
    .delete(records)
    .where(eq(records.userId, userId))
    .limit(PURGE_BATCH_SIZE)
    .prepare();
  while (deleteBatchQuery.run().changes === PURGE_BATCH_SIZE) {
    await yieldToEventLoop();
  }
  database.delete(users).where(eq(users.id, userId)).run();
  // Earlier frames of the write-ahead log still hold the deleted rows.
  database.$client.pragma('wal_checkpoint(TRUNCATE)');
}

/** Removes the rows of every deleted user, including one whose purge failed or was interrupted. */
export async function purgeDeletedUsers(database: Database): Promise<void> {
  for (const user of database.select().from(users).where(isNull(users.email)).all()) {
    await purgeUser(database, user.id);
  }
}
