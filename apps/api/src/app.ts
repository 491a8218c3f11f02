import { MAX_PUSH_BYTE_COUNT } from '@portico/core';
import { Hono } from 'hono';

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
import { addSecurityHeaders, disableCaching } from './http/responseHeaders';
import { createPullRoute } from './sync/pull';
import { createPushRoute } from './sync/push';

export function createApp(dependencies: Dependencies): Hono {
  return new Hono()
    .use(logRequests(dependencies.logger))
    .use(addSecurityHeaders)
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
