import { randomInt } from 'node:crypto';

import {
  MS_PER_DAY,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
} from '@portico/core';
import { eq, lt } from 'drizzle-orm';

import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import { ApiError, createRateLimitError } from '../http/apiError';
import { computeHmac, isSameSecret } from './secrets';

const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_FAILURE_COUNT = 20;
/** After this time, neither the code of a row nor any of its failures has an effect. */
const ROW_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MS + MS_PER_DAY;

type CodeRow = typeof signInCodes.$inferSelect;

interface IssuedCode {
  code: string;
  /** Reinstates the previous code and send time, for a code that could not be delivered. */
  revertIssue: () => void;
}

/** Both methods throw an `ApiError` when they refuse. */
export interface CodeStore {
  issueCode: (email: string, now: number) => IssuedCode;
  consumeCode: (email: string, code: string, now: number) => void;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function assertFailureLimit({ failureTimes }: CodeRow, now: number): void {
  const retryTime = (failureTimes.at(-MAX_DAILY_FAILURE_COUNT) ?? -Infinity) + MS_PER_DAY;
  if (now < retryTime) {
    throw createRateLimitError('Too many wrong codes for this email', retryTime - now);
  }
}

function assertResendInterval({ sentAt }: CodeRow, now: number): void {
  const retryTime = sentAt + SIGN_IN_CODE_RESEND_INTERVAL_MS;
  if (now < retryTime) {
    throw createRateLimitError('A code was sent to this email recently', retryTime - now);
  }
}

function isCodeExpired({ sentAt, attemptCount }: CodeRow, now: number): boolean {
  return now >= sentAt + SIGN_IN_CODE_LIFETIME_MS || attemptCount >= MAX_ATTEMPT_COUNT;
}

export function createCodeStore(database: Database, secret: string): CodeStore {
  function computeCodeHmac(email: string, code: string): string {
    return computeHmac(secret, ['signInCode', email, code]);
  }

  function findRow(email: string): CodeRow | undefined {
    return database.select().from(signInCodes).where(eq(signInCodes.email, email)).get();
  }

  function updateRow(email: string, values: Partial<CodeRow>): void {
    database.update(signInCodes).set(values).where(eq(signInCodes.email, email)).run();
  }

  return {
    issueCode(email, now) {
      const previousRow = findRow(email);
      if (previousRow) {
        assertFailureLimit(previousRow, now);
        assertResendInterval(previousRow, now);
      }
      const code = generateCode();
      const values = { codeHmac: computeCodeHmac(email, code), sentAt: now, attemptCount: 0 };
      database.transaction((transaction) => {
        const minSentAt = now - ROW_LIFETIME_MS;
        transaction.delete(signInCodes).where(lt(signInCodes.sentAt, minSentAt)).run();
        transaction
          .insert(signInCodes)
          .values({ email, failureTimes: [], ...values })
          .onConflictDoUpdate({ target: signInCodes.email, set: values })
          .run();
      });
      // failureTimes is not reverted: attempts made during the delivery still count.
      const previousValues = {
        codeHmac: previousRow?.codeHmac ?? null,
        sentAt: previousRow?.sentAt ?? now - SIGN_IN_CODE_RESEND_INTERVAL_MS,
        attemptCount: previousRow?.attemptCount ?? 0,
      };
      return { code, revertIssue: () => updateRow(email, previousValues) };
    },

    consumeCode(email, code, now) {
      const row = findRow(email);
      if (row) {
        assertFailureLimit(row, now);
      }
      if (!row?.codeHmac || isCodeExpired(row, now)) {
        throw new ApiError('code_expired', 'This email has no valid code');
      }
      if (!isSameSecret(row.codeHmac, computeCodeHmac(email, code))) {
        updateRow(email, {
          attemptCount: row.attemptCount + 1,
          failureTimes: [...row.failureTimes, now].slice(-MAX_DAILY_FAILURE_COUNT),
        });
        throw new ApiError('code_invalid', 'The code is wrong');
      }
      updateRow(email, { codeHmac: null });
    },
  };
}
