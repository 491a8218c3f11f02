import {
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushResponseSchema,
  type PushResult,
} from '@portico/core';

import type { ApiSession } from './ApiSession';

// Transfers a full batch or page at 140 kbit/s.
const TRANSFER_TIMEOUT_MS = 60_000;

// A page commits in one transaction, which blocks the JS thread.
const PULL_RECORD_COUNT = 250;

export type PushPath = '/sync' | '/auth/guest-merge';

export async function pushRecords(
  session: ApiSession,
  url: PushPath,
  data: PushRequest,
): Promise<PushResult[]> {
  return pushResponseSchema.parse(
    await session.sendRequest({ method: 'post', url, data, timeout: TRANSFER_TIMEOUT_MS }),
  ).results;
}

export async function pullPage(session: ApiSession, cursor: string | null): Promise<PullResponse> {
  const params = { since: cursor ?? undefined, limit: PULL_RECORD_COUNT };
  return pullResponseSchema.parse(
    await session.sendRequest({ url: '/sync', params, timeout: TRANSFER_TIMEOUT_MS }),
  );
}
