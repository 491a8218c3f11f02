import { type IncomingHttpHeaders, request } from 'node:http';

import { errorResponseSchema } from '@portico/core';

export interface HttpRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface HttpResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Uses `node:http`, because the app's Jest presets replace the global `fetch`. */
export function sendRequest(url: string, options: HttpRequest = {}): Promise<HttpResponse> {
  const { method, headers, body } = options;
  return new Promise((resolve, reject) => {
    request(url, { method, headers }, (response) => {
      const chunks: Buffer[] = [];
      const status = response.statusCode ?? 0;
      response
        .on('data', (chunk: Buffer) => chunks.push(chunk))
        .on('end', () =>
          resolve({ status, headers: response.headers, body: Buffer.concat(chunks) }),
        )
        .on('error', reject);
    })
      .on('error', reject)
      .end(body);
  });
}

export function buildJsonPost(value: unknown, headers?: HttpRequest['headers']): HttpRequest {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: Buffer.from(JSON.stringify(value)),
  };
}

export function assertSuccess({ status, body }: HttpResponse): void {
  if (status >= 300) {
    throw new Error(`Unexpected HTTP status ${status}: ${body.toString()}`);
  }
}

/** Returns the JSON body of a successful response, and throws for any other response. */
export function readJson(response: HttpResponse): unknown {
  assertSuccess(response);
  return JSON.parse(response.body.toString());
}

export function readError({ status, body }: HttpResponse): { status: number; code: string } {
  return { status, code: errorResponseSchema.parse(JSON.parse(body.toString())).error.code };
}
