import * as z from 'zod';

export const HTTP_STATUS_BY_API_ERROR_CODE = {
  invalid_request: 400,
  /** The sign-in code is wrong, and another attempt is allowed. */
  code_invalid: 400,
  /** The email has no usable code: it expired, was used, or has no attempts left. */
  code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  cursor_invalid: 409,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  /** The `Retry-After` header has the delay in seconds. */
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_API_ERROR_CODE;

/** `code` is any string, because a newer server can send a code that this client does not know. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
