import { Hono } from 'hono';

import { databaseIdentity } from './db/schema';
import type { Dependencies } from './dependencies';

export function createHealthRoute({ database }: Dependencies): Hono {
  return new Hono().get('/healthz', (context) => {
    // Throws if the database is unreadable.
    database.select().from(databaseIdentity).get();
    return context.json({ status: 'ok' });
  });
}
