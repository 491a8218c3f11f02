import { createTransport, type NodemailerError } from 'nodemailer';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { ApiError } from '../http/apiError';
import type { EmailContent } from './signInEmail';

/** Short enough that the app receives the 503 before its own request times out. */
const SMTP_TIMEOUT_MS = 8000;

export type SendEmail = (recipient: string, content: EmailContent) => Promise<void>;

export function createEmailSender({ SMTP_URL, MAIL_FROM }: Config, logger: Logger): SendEmail {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  // The error's message can quote the recipient, so it is not logged.
  function handleSmtpError({ code, command, responseCode }: NodemailerError): never {
    logger.error({ smtp: { code, command, responseCode } }, 'Email delivery failed');
    throw new ApiError('mail_unavailable', 'The email could not be sent');
  }

  return async (recipient, content) => {
    await transport.sendMail({ from: MAIL_FROM, to: recipient, ...content }).catch(handleSmtpError);
  };
}
