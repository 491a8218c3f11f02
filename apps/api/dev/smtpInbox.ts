import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SIGN_IN_CODE_LENGTH } from '@portico/core';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerAddress } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
  code: string | undefined;
}

export interface SmtpInbox {
  url: string;
  findLastEmail: (recipient: string) => ReceivedEmail | undefined;
  close: () => Promise<void>;
}

/** Starts a loopback SMTP server that relays nothing. If `onEmail` throws, it refuses the email. */
export async function startSmtpInbox(onEmail?: (email: ReceivedEmail) => void): Promise<SmtpInbox> {
  const lastEmailByRecipient = new Map<string, ReceivedEmail>();

  function storeEmail(
    { subject = '', text = '' }: ParsedMail,
    recipients: SMTPServerAddress[],
  ): void {
    for (const { address } of recipients) {
      const email = { recipient: address, subject, text, code: CODE_PATTERN.exec(text)?.[0] };
      onEmail?.(email);
      lastEmailByRecipient.set(address, email);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => storeEmail(mail, session.envelope.rcptTo))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    findLastEmail: (recipient) => lastEmailByRecipient.get(recipient.trim().toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
