import { mergeRecord, pushRequestSchema, type PushResponse } from '@portico/core';
import { type Handler, Hono } from 'hono';

import { authenticateRequest } from '../auth/authenticateRequest';
import type { Dependencies } from '../dependencies';
import { parseJsonBody } from '../http/requestBody';
import { applyPush, type MergeRecord } from './applyPush';
import { parseCursor } from './cursor';

export function createPushHandler(dependencies: Dependencies, mergeVersions: MergeRecord): Handler {
  const { databaseId, recordStore, commitWrite } = dependencies;
  return async (context) => {
    const userId = authenticateRequest(context, dependencies);
    const push = { userId, ...(await parseJsonBody(context, pushRequestSchema)) };
    // A baseUpdatedAt from before a restore can match a version that the device has never seen.
    if (push.cursor) {
      parseCursor(push.cursor, { databaseId, userId }, recordStore.getLastSequence(userId));
    }
    const results = await commitWrite(() => applyPush(recordStore, push, mergeVersions));
    return context.json({ results } satisfies PushResponse);
  };
}

export function createPushRoute(dependencies: Dependencies): Hono {
  return new Hono().post('/sync', createPushHandler(dependencies, mergeRecord));
}
