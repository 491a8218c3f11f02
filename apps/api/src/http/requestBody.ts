import type { Context, Env, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';

import { ApiError } from './apiError';

export function limitBodySize(maxByteCount: number): MiddlewareHandler<Env, string> {
  function rejectBody(): never {
    throw new ApiError('payload_too_large', `The request body exceeds ${maxByteCount} bytes`);
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxByteCount, onError: rejectBody });

  // bodyLimit converts each request to a web stream, which is slow and needed only without a length.
  return (context, next) => {
    if (Number(context.req.header('Content-Length')) > maxByteCount) {
      rejectBody();
    }
    return context.req.header('Transfer-Encoding') ? limitChunkedBody(context, next) : next();
  };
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
