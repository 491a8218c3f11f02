import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';

import { ApiError, sendError } from './apiError';

export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  const message = `The request body exceeds ${maxByteCount} bytes`;
  return bodyLimit({
    maxSize: maxByteCount,
    onError: (context) => sendError(context, new ApiError('payload_too_large', message)),
  });
}

export async function parseJsonBody<Body>(
  context: Context,
  schema: z.ZodType<Body>,
): Promise<Body> {
  // A SyntaxError quotes the body, so it must reach neither the log nor the response.
  const json = await context.req.json<unknown>().catch(() => {
    throw new ApiError('invalid_request', 'The request body is not valid JSON');
  });
  const result = schema.safeParse(json);
  if (!result.success) {
    const descriptions = result.error.issues.map(
      (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
    );
    throw new ApiError('invalid_request', descriptions.join('; '));
  }
  return result.data;
}
