import * as z from 'zod';

import { type SyncRecord, syncRecordSchema } from '../records';

export const MAX_PUSH_RECORD_COUNT = 500;
/** Applies to the whole request body, in UTF-8. */
export const MAX_PUSH_BYTE_COUNT = 1024 * 1024;
export const MAX_PULL_RECORD_COUNT = 1000;
/** Applies to the JSON of a page's records, in UTF-8. */
export const MAX_PULL_BYTE_COUNT = 1024 * 1024;
const MAX_DEVICE_ID_LENGTH = 64;

/** The body of `POST /sync` and `POST /auth/guest-merge`. */
export interface PushRequest {
  deviceId: string;
  /** The cursor of the last pull. If it is invalid, the server refuses the push. */
  cursor?: string | null;
  records: SyncRecord[];
}

/** Leaves each record to `syncRecordSchema`, so that an invalid one does not fail its batch. */
export const pushRequestSchema = z.object({
  deviceId: z.string().min(1).max(MAX_DEVICE_ID_LENGTH),
  cursor: z.string().nullish(),
  records: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT),
});

/** In an `invalid` result, a field is empty if the request had no string for it. */
const recordKeyShape = { type: z.string(), id: z.string() };

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ ...recordKeyShape, status: z.literal('applied') }),
  z.object({ ...recordKeyShape, status: z.literal('stale'), record: syncRecordSchema }),
  z.object({ ...recordKeyShape, status: z.literal('invalid') }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** `results` has the order of the request's `records`. */
export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** The `limit` parameter of `GET /sync`. */
export const pullLimitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PULL_RECORD_COUNT)
  .default(MAX_PULL_RECORD_COUNT);

/** The response of `GET /sync`. `cursor` is the `since` parameter of the next pull. */
export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.string().min(1),
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
