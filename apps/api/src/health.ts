import { Hono } from 'hono';

import { findDatabaseId } from './db/database';
import type { Dependencies } from './dependencies';

export function createHealthRoute({ database }: Dependencies): Hono {
  return new Hono().get('/healthz', (context) => {
    // Throws if the database is unreadable.
    findDatabaseId(database);
    return context.json({ status: 'ok' });
  });
}
