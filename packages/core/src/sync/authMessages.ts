import * as z from 'zod';

import { languageSchema } from '../language';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = 60_000;
const MAX_EMAIL_LENGTH = 254;

/** Its output is the normalized email, which identifies an account. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** The body of `POST /auth/email/request`. */
export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The body of `POST /auth/email/verify`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** The body of `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

/** The response of `POST /auth/email/verify` and `POST /auth/refresh`. */
export const sessionResponseSchema = z.object({
  userId: z.string().min(1),
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
