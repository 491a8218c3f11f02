import type { PushRequest, PushResult } from '@portico/core';
import chunk from 'lodash/chunk';

import { ApiError, hasApiErrorCode } from '../../api/ApiError';
import type { ApiSession } from '../../api/ApiSession';
import { type PushPath, pushRecords } from '../../api/syncApi';
import { logWarning } from '../../logger';

const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 408, 429];
const PAYLOAD_TOO_LARGE_STATUS = 413;

function isPermanentFailure(error: ApiError): boolean {
  const { status } = error;
  return (
    status !== null &&
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_ERROR_STATUSES.includes(status) &&
    !hasApiErrorCode(error, 'cursor_invalid')
  );
}

/** Returns one result per record. Rejects only if the batch should be sent again later. */
export async function sendPushBatch(
  session: ApiSession,
  path: PushPath,
  request: PushRequest,
): Promise<PushResult[]> {
  const { records } = request;
  try {
    return await pushRecords(session, path, request);
  } catch (error) {
    // An error with another path is from the token refresh, and says nothing about the records.
    if (!(error instanceof ApiError && error.path === path && isPermanentFailure(error))) {
      throw error;
    }
    // A proxy can have a lower size limit than the API.
    if (error.status === PAYLOAD_TOO_LARGE_STATUS && records.length > 1) {
      const results: PushResult[] = [];
      for (const half of chunk(records, Math.ceil(records.length / 2))) {
        results.push(...(await sendPushBatch(session, path, { ...request, records: half })));
      }
      return results;
    }
    logWarning('The server refused a push', error);
    return records.map(({ type, id }) => ({ type, id, status: 'invalid' }));
  }
}
