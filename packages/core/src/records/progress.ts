import * as z from 'zod';

import { contentIdSchema, timestampSchema } from './values';

export const BOOK_COUNT = 12;
export const bookIdSchema = z.int().min(1).max(BOOK_COUNT);

export const savedQuoteDataSchema = z.object({
  quoteId: contentIdSchema,
  savedAt: timestampSchema,
});

export const exerciseDoneDataSchema = z.object({
  principleId: contentIdSchema,
  exerciseId: contentIdSchema,
  doneAt: timestampSchema,
});

export const bookProgressDataSchema = z.object({
  bookId: bookIdSchema,
  lastSectionId: contentIdSchema,
});

export const episodeProgressDataSchema = z.object({
  episodeId: contentIdSchema,
  positionSec: z.int().nonnegative(),
  /** Seconds of audio actually played, across sittings. Seeking does not add to it. */
  playedSec: z.int().nonnegative(),
});

export const completionDataSchema = z.object({ finishedAt: timestampSchema });
