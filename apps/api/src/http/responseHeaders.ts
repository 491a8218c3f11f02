import type { Context, Next } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

export const addSecurityHeaders = secureHeaders({
  contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  xFrameOptions: 'DENY',
  // These defaults affect only HTML documents or obsolete browsers.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Keeps tokens and journal text out of HTTP caches. A public route overrides the header. */
export function disableCaching(context: Context, next: Next): Promise<void> {
  context.header('Cache-Control', 'no-store');
  return next();
}
