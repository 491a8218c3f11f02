import type { SessionResponse } from '@portico/core';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  /** Resolves with null if nothing is stored, and rejects if the storage cannot be read. */
  readTokens: () => Promise<SessionResponse | null>;
  writeTokens: (tokens: SessionResponse) => Promise<void>;
  deleteTokens: () => Promise<void>;
}

// Both tokens are one value, so that a refresh replaces them atomically.
const STORAGE_KEY = 'sessionTokens';

// Readable while a locked phone plays an episode, and never restored to another phone.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoTokenStorage(): TokenStorage {
  return {
    readTokens: async () => {
      const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
      return json === null ? null : (JSON.parse(json) as SessionResponse);
    },
    writeTokens: (tokens) =>
      SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
    deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
  };
}
