import { verifyRequestSchema } from '@portico/core';
import { Hono } from 'hono';

import { getOrCreateUserId } from '../account/users';
import type { Dependencies } from '../dependencies';
import { parseJsonBody } from '../http/requestBody';

export function createVerifyCodeRoute(dependencies: Dependencies): Hono {
  const { database, codeStore, sessionStore, getTime } = dependencies;
  return new Hono().post('/auth/email/verify', async (context) => {
    const { email, code } = await parseJsonBody(context, verifyRequestSchema);
    const now = getTime();
    codeStore.consumeCode(email, code, now);
    const userId = getOrCreateUserId(database, email, now);
    return context.json(sessionStore.createSession(userId, now));
  });
}
