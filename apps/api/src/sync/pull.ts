import { MAX_PULL_RECORD_COUNT, pullLimitSchema } from '@portico/core';
import { Hono } from 'hono';

import { authenticateRequest } from '../auth/authenticateRequest';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { formatCursor, parseCursor } from './cursor';

export function createPullRoute(dependencies: Dependencies): Hono {
  const { databaseId, recordStore } = dependencies;
  return new Hono().get('/sync', (context) => {
    const userId = authenticateRequest(context, dependencies);
    const scope = { databaseId, userId };
    const lastSequence = recordStore.getLastSequence(userId);
    const since = context.req.query('since');
    const afterSequence = since ? parseCursor(since, scope, lastSequence) : 0;
    const { data: limit } = pullLimitSchema.safeParse(context.req.query('limit'));
    if (!limit) {
      throw new ApiError(
        'invalid_request',
        `limit must be an integer from 1 to ${MAX_PULL_RECORD_COUNT}`,
      );
    }

    const { recordsJson, endSequence } = recordStore.readPage(userId, afterSequence, limit);
    const cursorJson = JSON.stringify(formatCursor(scope, endSequence));
    const hasMore = endSequence < lastSequence;
    // The stored JSON was validated by the push, so it is sent without being parsed again.
    const body = Buffer.concat([
      Buffer.from('{"records":['),
      recordsJson,
      Buffer.from(`],"cursor":${cursorJson},"hasMore":${hasMore}}`),
    ]);
    return context.body(body, 200, { 'Content-Type': 'application/json' });
  });
}
