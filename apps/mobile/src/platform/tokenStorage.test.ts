import * as SecureStore from 'expo-secure-store';

import { createExpoTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn((key: string) => Promise.resolve(values.get(key) ?? null)),
    setItemAsync: jest.fn((key: string, value: string) => Promise.resolve(values.set(key, value))),
    deleteItemAsync: jest.fn((key: string) => Promise.resolve(values.delete(key))),
  };
});

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };
const tokenStorage = createExpoTokenStorage();

beforeEach(async () => {
  jest.clearAllMocks();
  await tokenStorage.writeTokens(TOKENS);
});

describe('createExpoTokenStorage', () => {
  it('writes both tokens as one value that stays on the device', () => {
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

    expect(jest.mocked(SecureStore.setItemAsync).mock.calls).toEqual([
      ['sessionTokens', JSON.stringify(TOKENS), { keychainAccessible }],
    ]);
  });

  it('reads the written tokens', async () => {
    await expect(tokenStorage.readTokens()).resolves.toEqual(TOKENS);
  });

  it('reads null after a deletion', async () => {
    await tokenStorage.deleteTokens();

    await expect(tokenStorage.readTokens()).resolves.toBeNull();
  });

  it('distinguishes a read error from missing tokens', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(tokenStorage.readTokens()).rejects.toThrow('Keychain is locked');
  });
});
