import { computeHmac, isSameSecret } from './secrets';

export interface RefreshTokenClaims {
  /** Random, and constant for a session. Only its hash is stored. */
  sessionKey: string;
  /** The number of refreshes that led to this token. */
  generation: number;
}

/**
 * A token is a function of its claims. A repeated refresh therefore returns the same successor,
 * and a token issued after a backup is still valid when that backup is restored.
 */
export function signRefreshToken(claims: RefreshTokenClaims, secret: string): string {
  const { sessionKey, generation } = claims;
  const signature = computeHmac(secret, ['refreshToken', sessionKey, generation]);
  return `${sessionKey}.${generation}.${signature}`;
}

export function verifyRefreshToken(token: string, secret: string): RefreshTokenClaims | undefined {
  const [sessionKey = '', generation] = token.split('.', 2);
  const claims = { sessionKey, generation: Number(generation) };
  return isSameSecret(token, signRefreshToken(claims, secret)) ? claims : undefined;
}
