import type { Context } from 'hono';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';

/** Returns the id of the user whom the request's bearer token belongs to. */
export function authenticateRequest(
  context: Context,
  { sessionStore, getTime }: Dependencies,
): string {
  const accessToken = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const userId = accessToken && sessionStore.findUserId(accessToken, getTime());
  if (!userId) {
    throw new ApiError('unauthorized', 'The access token is missing, expired or revoked', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  return userId;
}
