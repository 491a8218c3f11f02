import { refreshRequestSchema } from '@portico/core';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { parseJsonBody } from '../http/requestBody';

export function createRefreshRoute({ sessionStore, getTime }: Dependencies): Hono {
  return new Hono().post('/auth/refresh', async (context) => {
    const { refreshToken } = await parseJsonBody(context, refreshRequestSchema);
    const session = sessionStore.refreshSession(refreshToken, getTime());
    if (!session) {
      throw new ApiError('unauthorized', 'refreshToken is invalid, superseded or revoked');
    }
    return context.json(session);
  });
}
