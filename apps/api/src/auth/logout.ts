import { refreshRequestSchema } from '@portico/core';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { parseJsonBody } from '../http/requestBody';

export function createLogoutRoute({ sessionStore }: Dependencies): Hono {
  return new Hono().post('/auth/logout', async (context) => {
    const { refreshToken } = await parseJsonBody(context, refreshRequestSchema);
    sessionStore.revokeSession(refreshToken);
    return context.body(null, 204);
  });
}
