import * as z from 'zod';

const MIN_TIMESTAMP = Date.parse('0001-01-01');
const MAX_TIMESTAMP = Date.parse('9999-12-31');

/** Epoch milliseconds. Negative values are valid: imported entries can precede 1970. */
export const timestampSchema = z.int().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP);

/** An id from the content package. Not checked against it: a newer client can know more ids. */
export const contentIdSchema = z.string().min(1).max(64);
