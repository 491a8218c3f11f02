import path from 'node:path';

import type { Environment } from '../src/config';
import type { SmtpInbox } from './smtpInbox';

/** Returns the settings of a server on an ephemeral loopback port that sends mail to `inbox`. */
export function buildLocalEnvironment(dataDirectory: string, inbox: SmtpInbox): Environment {
  return {
    PORT: '0',
    HOST: '127.0.0.1',
    DATABASE_PATH: path.join(dataDirectory, 'portico.sqlite'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Portico <portico@example.com>',
    AUTH_SECRET: 'insecure-secret-for-local-development-only',
    // Every local client has the same address.
    MAX_HOURLY_CODES_PER_IP: '1000000',
  };
}
