import {
  type ApiErrorCode,
  type ErrorResponse,
  HTTP_STATUS_BY_API_ERROR_CODE,
} from '@portico/core';
import type { Context, ErrorHandler } from 'hono';
import type { Logger } from 'pino';

import { isStorageError } from '../db/database';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ApiErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

export function createRateLimitError(message: string, retryDelayMs: number): ApiError {
  const retryDelaySec = Math.ceil(retryDelayMs / 1000);
  return new ApiError('rate_limited', message, { 'Retry-After': String(retryDelaySec) });
}

export function sendError(context: Context, { code, message, headers }: ApiError): Response {
  const body: ErrorResponse = { error: { code, message } };
  return context.json(body, HTTP_STATUS_BY_API_ERROR_CODE[code], headers);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) {
      return sendError(context, error);
    }
    logger.error({ err: error }, 'Request failed');
    return sendError(
      context,
      isStorageError(error)
        ? new ApiError('storage_unavailable', 'The database is unavailable')
        : new ApiError('internal_error', 'Internal server error'),
    );
  };
}
