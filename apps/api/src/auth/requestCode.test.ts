import { describe, expect, it } from 'vitest';

import { startSmtpInbox } from '../../dev/smtpInbox';
import { buildJsonPost, readError } from '../../test/httpClient';
import { EMAIL, setUpSession, setUpTestServer } from '../../test/setUpTestServer';

describe('POST /auth/email/request', () => {
  it.each([
    ['en', 'Your Portico sign-in code'],
    ['es', 'Tu código de acceso a Portico'],
    ['pt', 'Seu código de acesso ao Portico'],
  ] as const)('emails a 6-digit code in %s', async (language, expectedSubject) => {
    const server = await setUpTestServer();
    await server.requestCode(EMAIL, language);
    expect(server.inbox.findLastEmail(EMAIL)?.subject).toBe(expectedSubject);
    expect(server.readLastCode(EMAIL)).toMatch(/^\d{6}$/);
  });

  it('returns 204 whether or not the account exists', async () => {
    const { server } = await setUpSession();
    server.advanceClock(60_000);
    expect((await server.requestCode(EMAIL)).status).toBe(204);
    expect((await server.requestCode('unknown@example.com')).status).toBe(204);
  });

  it('returns 400 for a malformed email', async () => {
    const server = await setUpTestServer();
    const response = await server.requestCode('marcus');
    expect(readError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('returns 429 with the remaining delay within 60 s of the last send', async () => {
    const server = await setUpTestServer();
    await server.requestCode(EMAIL);
    server.advanceClock(45_000);
    const response = await server.requestCode(EMAIL);
    expect(readError(response)).toEqual({ status: 429, code: 'rate_limited' });
    expect(response.headers['retry-after']).toBe('15');
  });

  it('accepts only one of two concurrent requests', async () => {
    const server = await setUpTestServer();
    const responses = await Promise.all([server.requestCode(EMAIL), server.requestCode(EMAIL)]);
    expect(responses.map((response) => response.status).sort()).toEqual([204, 429]);
  });
});

describe('an SMTP failure', () => {
  it('returns 503 when the connection is refused', async () => {
    const inbox = await startSmtpInbox();
    const server = await setUpTestServer({ SMTP_URL: inbox.url });
    await inbox.close();
    const response = await server.requestCode(EMAIL);
    expect(readError(response)).toEqual({ status: 503, code: 'mail_unavailable' });
  });

  it('allows a retry at once', async () => {
    const server = await setUpTestServer();
    server.setSmtpAvailable(false);
    expect((await server.requestCode(EMAIL)).status).toBe(503);
    server.setSmtpAvailable(true);
    expect((await server.requestCode(EMAIL)).status).toBe(204);
  });

  it('leaves the previous code valid', async () => {
    const server = await setUpTestServer();
    await server.requestCode(EMAIL);
    server.advanceClock(60_000);
    server.setSmtpAvailable(false);
    await server.requestCode(EMAIL);
    expect((await server.verifyCode(EMAIL, server.readLastCode(EMAIL))).status).toBe(200);
  });
});

describe('the send limit per IP address', () => {
  it('returns 429 for any email until the hour ends', async () => {
    const server = await setUpTestServer({ MAX_HOURLY_CODES_PER_IP: '1' });
    await server.requestCode('first@example.com');
    expect((await server.requestCode('second@example.com')).status).toBe(429);
    server.advanceClock(3_600_000);
    expect((await server.requestCode('second@example.com')).status).toBe(204);
  });

  it.each([
    ['ignores X-Forwarded-For by default', '', '192.0.2.1', '192.0.2.2', 429],
    ['separates the clients of a trusted proxy', 'true', '192.0.2.1', '192.0.2.2', 204],
    ['uses only the last forwarded address', 'true', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['groups the addresses of an IPv6 /64', 'true', '2001:db8::1', '2001:db8::1:2:3:4', 429],
    ['separates two IPv6 /64 prefixes', 'true', '2001:db8::1', '2001:db8:0:1::1', 204],
    ['separates IPv4-mapped addresses', 'true', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ])('%s', async (_title, TRUST_PROXY, firstHeader, secondHeader, expectedStatus) => {
    const server = await setUpTestServer({ MAX_HOURLY_CODES_PER_IP: '1', TRUST_PROXY });
    async function requestCodeStatus(email: string, header: string): Promise<number> {
      const request = buildJsonPost({ email, language: 'en' }, { 'X-Forwarded-For': header });
      return (await server.sendRequest('/auth/email/request', request)).status;
    }
    await requestCodeStatus('first@example.com', firstHeader);
    expect(await requestCodeStatus('second@example.com', secondHeader)).toBe(expectedStatus);
  });
});
