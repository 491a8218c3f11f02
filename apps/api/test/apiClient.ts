import {
  type Language,
  type PullResponse,
  pullResponseSchema,
  pushResponseSchema,
  type PushResult,
  type SessionResponse,
  sessionResponseSchema,
  type SyncRecord,
} from '@portico/core';

import type { SmtpInbox } from '../dev/smtpInbox';
import {
  assertSuccess,
  buildJsonPost,
  type HttpRequest,
  type HttpResponse,
  readJson,
  sendRequest,
} from './httpClient';

type Session = Pick<SessionResponse, 'accessToken'>;

/** A method that returns an `HttpResponse` accepts any status. The others throw on an error. */
export interface ApiClient {
  sendRequest: (path: string, request?: HttpRequest) => Promise<HttpResponse>;
  postJson: (path: string, body: unknown, session?: Session) => Promise<HttpResponse>;
  requestCode: (email: string, language?: Language) => Promise<HttpResponse>;
  readLastCode: (email: string) => string;
  verifyCode: (email: string, code: string) => Promise<HttpResponse>;
  signIn: (email: string) => Promise<SessionResponse>;
  pushRecords: (session: Session, records: unknown[], deviceId?: string) => Promise<PushResult[]>;
  requestPage: (session: Session, cursor?: string) => Promise<HttpResponse>;
  pullPage: (session: Session, cursor?: string) => Promise<PullResponse>;
  pullAllRecords: (session: Session) => Promise<SyncRecord[]>;
  deleteAccount: (session: Session) => Promise<HttpResponse>;
}

export function buildAuthHeaders({ accessToken }: Session): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createApiClient(url: string, inbox: SmtpInbox): ApiClient {
  const client: ApiClient = {
    sendRequest: (path, request) => sendRequest(url + path, request),

    postJson: (path, body, session) =>
      client.sendRequest(path, buildJsonPost(body, session && buildAuthHeaders(session))),

    requestCode: (email, language = 'en') =>
      client.postJson('/auth/email/request', { email, language }),

    readLastCode(email) {
      const code = inbox.findLastEmail(email)?.code;
      if (!code) {
        throw new Error(`The inbox has no code for ${email}`);
      }
      return code;
    },

    verifyCode: (email, code) => client.postJson('/auth/email/verify', { email, code }),

    async signIn(email) {
      assertSuccess(await client.requestCode(email));
      const response = await client.verifyCode(email, client.readLastCode(email));
      return sessionResponseSchema.parse(readJson(response));
    },

    async pushRecords(session, records, deviceId = 'test-device') {
      const response = await client.postJson('/sync', { deviceId, records }, session);
      return pushResponseSchema.parse(readJson(response)).results;
    },

    requestPage(session, cursor) {
      const query = cursor ? `?since=${encodeURIComponent(cursor)}` : '';
      return client.sendRequest(`/sync${query}`, { headers: buildAuthHeaders(session) });
    },

    async pullPage(session, cursor) {
      return pullResponseSchema.parse(readJson(await client.requestPage(session, cursor)));
    },

    async pullAllRecords(session) {
      const records: SyncRecord[] = [];
      let page: PullResponse | undefined;
      do {
        page = await client.pullPage(session, page?.cursor);
        records.push(...page.records);
      } while (page.hasMore);
      return records;
    },

    deleteAccount: (session) =>
      client.sendRequest('/account', { method: 'DELETE', headers: buildAuthHeaders(session) }),
  };
  return client;
}
