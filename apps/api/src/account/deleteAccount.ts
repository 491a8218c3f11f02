import { Hono } from 'hono';

import { authenticateRequest } from '../auth/authenticateRequest';
import type { Dependencies } from '../dependencies';
import { deleteUser } from './users';

export function createDeleteAccountRoute(dependencies: Dependencies): Hono {
  return new Hono().delete('/account', (context) => {
    deleteUser(dependencies.database, authenticateRequest(context, dependencies));
    return context.body(null, 204);
  });
}
