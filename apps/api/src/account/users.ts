import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { signInCodes, users } from '../db/schema';

export function getOrCreateUserId(database: Database, email: string, now: number): string {
  const user =
    database.select().from(users).where(eq(users.email, email)).get() ??
    database.insert(users).values({ id: randomUUID(), email, createdAt: now }).returning().get();
  return user.id;
}

export function deleteUser(database: Database, userId: string): void {
  database.transaction((transaction) => {
    // Foreign keys cascade to the user's records, sessions and access tokens.
    const user = transaction.delete(users).where(eq(users.id, userId)).returning().get();
    if (user) {
      transaction.delete(signInCodes).where(eq(signInCodes.email, user.email)).run();
    }
  });
  // Earlier frames of the write-ahead log still hold the deleted rows.
  database.$client.pragma('wal_checkpoint(TRUNCATE)');
}
