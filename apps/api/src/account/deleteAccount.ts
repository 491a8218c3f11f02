import { Hono } from 'hono';

import { authenticateRequest } from '../auth/authenticateRequest';
import type { Dependencies } from '../dependencies';
import { markUserDeleted, purgeDeletedUsers } from './users';

export function createDeleteAccountRoute(dependencies: Dependencies): Hono {
  const { database } = dependencies;
  return new Hono().delete('/account', async (context) => {
    markUserDeleted(database, authenticateRequest(context, dependencies));
    await purgeDeletedUsers(database);
    return context.body(null, 204);
  });
}
