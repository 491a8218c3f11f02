import {
  type CodeRequest,
  type SessionResponse,
  sessionResponseSchema,
  type VerifyRequest,
} from '@portico/core';
import type { AxiosInstance } from 'axios';

import { isNoContentStatus, sendRequest } from './httpClient';

export async function requestCode(httpClient: AxiosInstance, data: CodeRequest): Promise<void> {
  await sendRequest(httpClient, {
    method: 'post',
    url: '/auth/email/request',
    data,
    validateStatus: isNoContentStatus,
  });
}

export async function verifyCode(
  httpClient: AxiosInstance,
  data: VerifyRequest,
): Promise<SessionResponse> {
  return sessionResponseSchema.parse(
    await sendRequest(httpClient, { method: 'post', url: '/auth/email/verify', data }),
  );
}

export async function refreshSession(
  httpClient: AxiosInstance,
  refreshToken: string,
  signal: AbortSignal,
): Promise<SessionResponse> {
  const data = { refreshToken };
  return sessionResponseSchema.parse(
    await sendRequest(httpClient, { method: 'post', url: '/auth/refresh', data, signal }),
  );
}

export async function revokeSession(
  httpClient: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await sendRequest(httpClient, { method: 'post', url: '/auth/logout', data: { refreshToken } });
}
