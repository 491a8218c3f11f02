import { MAX_PUSH_BYTE_COUNT } from '@portico/core';
import { type Context, Hono, type Next } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { createDeleteAccountRoute } from './account/deleteAccount';
import { createGuestMergeRoute } from './auth/guestMerge';
import { createLogoutRoute } from './auth/logout';
import { createRefreshRoute } from './auth/refresh';
import { createRequestCodeRoute } from './auth/requestCode';
import { createVerifyCodeRoute } from './auth/verifyCode';
import type { Dependencies } from './dependencies';
import { createAudioRoute } from './episodes/audio';
import { createHealthRoute } from './health';
import { ApiError, createErrorHandler, sendError } from './http/apiError';
import { logRequests } from './http/logRequests';
import { limitBodySize } from './http/requestBody';
import { createPullRoute } from './sync/pull';
import { createPushRoute } from './sync/push';

/** Keeps tokens and journal text out of HTTP caches. A public route overrides the header. */
function disableCaching(context: Context, next: Next): Promise<void> {
  context.header('Cache-Control', 'no-store');
  return next();
}

export function createApp(dependencies: Dependencies): Hono {
  return new Hono()
    .use(logRequests(dependencies.logger))
    .use(
      secureHeaders({
        contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        xFrameOptions: 'DENY',
      }),
    )
    .use(disableCaching)
    .use(limitBodySize(MAX_PUSH_BYTE_COUNT))
    .route('/', createRequestCodeRoute(dependencies))
    .route('/', createVerifyCodeRoute(dependencies))
    .route('/', createRefreshRoute(dependencies))
    .route('/', createLogoutRoute(dependencies))
    .route('/', createGuestMergeRoute(dependencies))
    .route('/', createPushRoute(dependencies))
    .route('/', createPullRoute(dependencies))
    .route('/', createDeleteAccountRoute(dependencies))
    .route('/', createAudioRoute(dependencies))
    .route('/', createHealthRoute(dependencies))
    .notFound((context) => sendError(context, new ApiError('not_found', 'The route is unknown')))
    .onError(createErrorHandler(dependencies.logger));
}
