import type { SessionResponse } from '@portico/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { TokenStorage } from '../platform/tokenStorage';
import { hasApiErrorCode } from './ApiError';
import { refreshSession } from './authApi';
import { sendRequest } from './httpClient';

export type SessionEndReason = 'signedOut' | 'accountDeleted' | 'tokenRefused' | 'tokenMissing';

export class SessionEndedError extends Error {
  constructor(readonly reason: SessionEndReason) {
    super(`The session ended with reason ${reason}`);
  }
}

interface ApiSessionOptions {
  userId: string;
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  /** Called when the tokens are permanently unusable. It must call `endSession`. */
  onTokensInvalid: (reason: 'tokenRefused' | 'tokenMissing') => void;
}

/** The authenticated requests of one sign-in. After it ends, none is sent and none resolves. */
export class ApiSession {
  private readonly abortController = new AbortController();
  private endReason: SessionEndReason | null = null;
  private activeRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiSessionOptions) {}

  /** Sends `request` with the access token. After a 401, refreshes and repeats it once. */
  async sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    try {
      return await this.sendWithAccessToken(request);
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) {
        throw error;
      }
      await this.refreshTokens();
      return this.sendWithAccessToken(request);
    }
  }

  /** Concurrent calls share one request. */
  refreshTokens(): Promise<void> {
    this.activeRefresh ??= this.replaceTokens().finally(() => {
      this.activeRefresh = null;
      this.assertActive();
    });
    return this.activeRefresh;
  }

  endSession(reason: SessionEndReason): void {
    this.endReason = reason;
    this.abortController.abort();
  }

  private assertActive(): void {
    if (this.endReason) {
      throw new SessionEndedError(this.endReason);
    }
  }

  private async readTokens(): Promise<SessionResponse> {
    const { tokenStorage, userId, onTokensInvalid } = this.options;
    const tokens = await tokenStorage.readTokens();
    this.assertActive();
    // A system backup restores the database without the tokens that belong to it.
    if (tokens?.userId !== userId) {
      onTokensInvalid('tokenMissing');
      throw new SessionEndedError('tokenMissing');
    }
    return tokens;
  }

  private async sendWithAccessToken(request: AxiosRequestConfig): Promise<unknown> {
    const { accessToken } = await this.readTokens();
    return sendRequest(this.options.httpClient, {
      ...request,
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: this.abortController.signal,
    }).finally(() => this.assertActive());
  }

  private async replaceTokens(): Promise<void> {
    const { httpClient, tokenStorage, onTokensInvalid } = this.options;
    const { refreshToken } = await this.readTokens();
    try {
      const { signal } = this.abortController;
      const tokens = await refreshSession(httpClient, refreshToken, signal).finally(() =>
        this.assertActive(),
      );
      await tokenStorage.writeTokens(tokens);
    } catch (error) {
      if (hasApiErrorCode(error, 'unauthorized')) {
        onTokensInvalid('tokenRefused');
      }
      throw error;
    }
  }
}
