import type { MiddlewareHandler } from 'hono';

import { createRateLimitError } from './apiError';
import { getClientNetwork } from './clientNetwork';

interface RateLimitOptions {
  maxRequestCount: number;
  windowMs: number;
  isProxyTrusted: boolean;
  getTime: () => number;
}

/** A fixed-window limit per client network. Counts are in memory, so no address is persisted. */
export function limitRequestRate(options: RateLimitOptions): MiddlewareHandler {
  const requestCounts = new Map<string, number>();
  let windowEndTime = 0;

  return async (context, next) => {
    const now = options.getTime();
    if (now >= windowEndTime) {
      requestCounts.clear();
      windowEndTime = now + options.windowMs;
    }
    const network = getClientNetwork(context, options.isProxyTrusted);
    const requestCount = requestCounts.get(network) ?? 0;
    if (requestCount >= options.maxRequestCount) {
      throw createRateLimitError('Too many requests from this address', windowEndTime - now);
    }
    requestCounts.set(network, requestCount + 1);
    await next();
  };
}
