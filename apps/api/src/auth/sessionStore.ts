import type { SessionResponse } from '@portico/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { accessTokens, sessions } from '../db/schema';
import { type RefreshTokenClaims, signRefreshToken, verifyRefreshToken } from './refreshToken';
import { generateToken, hashToken } from './secrets';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export interface SessionStore {
  createSession: (userId: string, now: number) => SessionResponse;
  /** Returns undefined if `refreshToken` is invalid, revoked, or its successor was used. */
  refreshSession: (refreshToken: string, now: number) => SessionResponse | undefined;
  revokeSession: (refreshToken: string) => void;
  findUserId: (accessToken: string, now: number) => string | undefined;
}

export function createSessionStore(database: Database, secret: string): SessionStore {
  const userIdQuery = database
    .select({ userId: sessions.userId })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.keyHash, accessTokens.sessionKeyHash))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare();

  function issueTokens(userId: string, claims: RefreshTokenClaims, now: number): SessionResponse {
    const accessToken = generateToken();
    const sessionKeyHash = hashToken(claims.sessionKey);
    const expiresAt = now + ACCESS_TOKEN_LIFETIME_MS;
    database
      .delete(accessTokens)
      .where(and(eq(accessTokens.sessionKeyHash, sessionKeyHash), lte(accessTokens.expiresAt, now)))
      .run();
    database
      .insert(accessTokens)
      .values({ tokenHash: hashToken(accessToken), sessionKeyHash, expiresAt })
      .run();
    return { userId, accessToken, refreshToken: signRefreshToken(claims, secret) };
  }

  return {
    createSession(userId, now) {
      const sessionKey = generateToken();
      return database.transaction(() => {
        const session = { keyHash: hashToken(sessionKey), userId, minGeneration: 0 };
        database.insert(sessions).values(session).run();
        return issueTokens(userId, { sessionKey, generation: 0 }, now);
      });
    },

    refreshSession(refreshToken, now) {
      const claims = verifyRefreshToken(refreshToken, secret);
      if (!claims) {
        return undefined;
      }
      const { sessionKey, generation } = claims;
      const keyHash = hashToken(sessionKey);
      return database.transaction(() => {
        const [session] = database
          .update(sessions)
          .set({ minGeneration: generation })
          .where(and(eq(sessions.keyHash, keyHash), lte(sessions.minGeneration, generation)))
          .returning()
          .all();
        const successorClaims = { sessionKey, generation: generation + 1 };
        return session && issueTokens(session.userId, successorClaims, now);
      });
    },

    revokeSession(refreshToken) {
      const claims = verifyRefreshToken(refreshToken, secret);
      if (claims) {
        const keyHash = hashToken(claims.sessionKey);
        database.delete(sessions).where(eq(sessions.keyHash, keyHash)).run();
      }
    },

    findUserId(accessToken, now) {
      return userIdQuery.get({ tokenHash: hashToken(accessToken), now })?.userId;
    },
  };
}
