import { type ApiErrorCode, errorResponseSchema } from '@portico/core';
import type { AxiosError } from 'axios';

/** A failed request. Unlike an `AxiosError`, it holds no token and no body, so it can be logged. */
export class ApiError extends Error {
  readonly path: string | undefined;
  /** Null if no response arrived: the device is offline or the request timed out. */
  readonly status: number | null;
  readonly retryAfterMs: number | null;
  readonly code: string | undefined;

  constructor({ config, response, message }: AxiosError) {
    super(`${config?.method?.toUpperCase()} ${config?.url}: ${message}`);
    this.path = config?.url;
    this.status = response?.status ?? null;
    this.retryAfterMs = Number(response?.headers['retry-after']) * 1000 || null;
    this.code = errorResponseSchema.safeParse(response?.data).data?.error.code;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
