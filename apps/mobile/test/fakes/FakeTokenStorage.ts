import type { SessionResponse } from '@portico/core';

import type { TokenStorage } from '../../src/platform/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  tokens: SessionResponse | null = null;
  isReadable = true;

  readTokens(): Promise<SessionResponse | null> {
    return this.isReadable
      ? Promise.resolve(this.tokens)
      : Promise.reject(new Error('The keychain is unavailable'));
  }

  writeTokens(tokens: SessionResponse): Promise<void> {
    this.tokens = tokens;
    return Promise.resolve();
  }

  deleteTokens(): Promise<void> {
    this.tokens = null;
    return Promise.resolve();
  }
}
