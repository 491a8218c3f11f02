import type { SessionResponse } from '@portico/core';
import { del, get, set } from 'idb-keyval';

import type { TokenStorage } from '../../src/platform/tokenStorage';

const STORAGE_KEY = 'portico.tokens';

export function createPreviewTokenStorage(): TokenStorage {
  return {
    readTokens: async () => (await get<SessionResponse>(STORAGE_KEY)) ?? null,
    writeTokens: (tokens) => set(STORAGE_KEY, tokens),
    deleteTokens: () => del(STORAGE_KEY),
  };
}
