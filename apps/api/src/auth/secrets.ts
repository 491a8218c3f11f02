import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function computeHmac(secret: string, messageParts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(messageParts)).digest('base64url');
}

/** Compares in constant time. Hashing gives both values the same length. */
export function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}
