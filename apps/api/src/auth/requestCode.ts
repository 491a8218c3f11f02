import { codeRequestSchema } from '@portico/core';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { limitRequestRate } from '../http/limitRequestRate';
import { parseJsonBody } from '../http/requestBody';
import { buildSignInEmail } from '../mail/signInEmail';

const MS_PER_HOUR = 3_600_000;

export function createRequestCodeRoute(dependencies: Dependencies): Hono {
  const { config, codeStore, sendEmail, getTime } = dependencies;
  const rateLimit = limitRequestRate({
    maxRequestCount: config.MAX_HOURLY_CODES_PER_IP,
    windowMs: MS_PER_HOUR,
    isProxyTrusted: config.TRUST_PROXY,
    getTime,
  });

  // The route never reads `users`, so its response cannot reveal whether an account exists.
  return new Hono().post('/auth/email/request', rateLimit, async (context) => {
    const { email, language } = await parseJsonBody(context, codeRequestSchema);
    const { code, revertIssue } = codeStore.issueCode(email, getTime());
    try {
      await sendEmail(email, buildSignInEmail(code, language));
    } catch (error) {
      revertIssue();
      throw error;
    }
    return context.body(null, 204);
  });
}
