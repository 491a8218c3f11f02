import { describe, expect, it } from 'vitest';

import { type Database, openDatabase } from './database';
import { createGroupCommitter } from './groupCommit';
import { users } from './schema';

function insertUser(database: Database, id: string): void {
  database.insert(users).values({ id, email: id, createdAt: 0 }).run();
}

describe('createGroupCommitter', () => {
  it('resolves each write of a group with its own result', async () => {
    const commitWrite = createGroupCommitter(openDatabase(':memory:'));
    expect(await Promise.all([commitWrite(() => 1), commitWrite(() => 2)])).toEqual([1, 2]);
  });

  it('rolls back only the write that fails', async () => {
    const database = openDatabase(':memory:');
    const commitWrite = createGroupCommitter(database);
    const results = await Promise.allSettled([
      commitWrite(() => insertUser(database, 'a')),
      commitWrite(() => {
        insertUser(database, 'b');
        throw new Error('Write failed');
      }),
      commitWrite(() => insertUser(database, 'c')),
    ]);
    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(database.select().from(users).all()).toMatchObject([{ id: 'a' }, { id: 'c' }]);
  });
});
