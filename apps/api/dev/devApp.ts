import { getConnInfo } from '@hono/node-server/conninfo';
import { type Context, Hono, type Next } from 'hono';
import { cors } from 'hono/cors';
import { ipRestriction } from 'hono/ip-restriction';

import { ApiError, sendError } from '../src/http/apiError';
import type { SmtpInbox } from './smtpInbox';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Allows only pages from this machine, so that another website cannot read the inbox. */
function selectAllowedOrigin(origin: string, context: Context): string | null {
  const allowedHostnames = [...LOOPBACK_HOSTNAMES, new URL(context.req.url).hostname];
  return URL.canParse(origin) && allowedHostnames.includes(new URL(origin).hostname)
    ? origin
    : null;
}

/** A media element loads audio without CORS, which the API's `same-origin` policy would block. */
async function allowCrossOriginMedia(context: Context, next: Next): Promise<void> {
  await next();
  context.res.headers.set('Cross-Origin-Resource-Policy', 'cross-origin');
}

/** Wraps the unmodified `api` with what the browser preview and its tests need. */
export function createDevApp(api: Hono, inbox: SmtpInbox): Hono {
  return (
    new Hono()
      .use(
        cors({
          origin: selectAllowedOrigin,
          exposeHeaders: ['Accept-Ranges', 'Content-Length', 'Content-Range', 'Retry-After'],
        }),
      )
      .use('/episodes/*', allowCrossOriginMedia)
      // The dev API listens on the local network for phones, which have no need for the inbox.
      .use('/dev/*', ipRestriction(getConnInfo, { allowList: ['127.0.0.1', '::1'] }))
      .get('/dev/inbox', (context) => {
        const email = inbox.findLastEmail(context.req.query('email') ?? '');
        return email
          ? context.json({ code: email.code })
          : sendError(context, new ApiError('not_found', 'The inbox has no mail for this email'));
      })
      .all('*', (context) => api.fetch(context.req.raw, context.env))
  );
}
