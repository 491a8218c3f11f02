import * as z from 'zod';

import { checkInDataSchema, habitDataSchema } from './habit';
import { SETTINGS_RECORD_ID } from './ids';
import { journalEntryDataSchema } from './journalEntry';
import {
  bookProgressDataSchema,
  completionDataSchema,
  episodeProgressDataSchema,
  exerciseDoneDataSchema,
  savedQuoteDataSchema,
} from './progress';
import { settingsDataSchema } from './settings';
import { contentIdSchema, timestampSchema } from './values';

const SCHEMAS_BY_RECORD_TYPE = {
  settings: { id: z.literal(SETTINGS_RECORD_ID), data: settingsDataSchema },
  journalEntry: { id: z.uuid(), data: journalEntryDataSchema },
  habit: { id: z.uuid(), data: habitDataSchema },
  checkIn: { id: z.uuid(), data: checkInDataSchema },
  savedQuote: { id: contentIdSchema, data: savedQuoteDataSchema },
  exerciseDone: { id: contentIdSchema, data: exerciseDoneDataSchema },
  bookProgress: { id: contentIdSchema, data: bookProgressDataSchema },
  episodeProgress: { id: contentIdSchema, data: episodeProgressDataSchema },
  completion: { id: z.string().regex(/^(book|episode):.{1,64}$/), data: completionDataSchema },
};

export type RecordType = keyof typeof SCHEMAS_BY_RECORD_TYPE;
export const RECORD_TYPES = Object.keys(SCHEMAS_BY_RECORD_TYPE) as RecordType[];

export type RecordData<Type extends RecordType> = z.infer<
  (typeof SCHEMAS_BY_RECORD_TYPE)[Type]['data']
>;

interface RecordVersion<Type extends RecordType> {
  type: Type;
  id: string;
  updatedAt: number;
  /** The server version that the edit started from, or null if there was none. */
  baseUpdatedAt: number | null;
}

export type LiveRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: RecordVersion<Key> & { deleted: false; data: RecordData<Key> };
}[Type];

export type Tombstone<Type extends RecordType = RecordType> = {
  [Key in Type]: RecordVersion<Key> & { deleted: true; data: null };
}[Type];

/** A user record as it is exchanged with the server and written to a backup. */
export type SyncRecord<Type extends RecordType = RecordType> = LiveRecord<Type> | Tombstone<Type>;

function createRecordSchema(type: RecordType): z.ZodDiscriminatedUnion {
  const { id, data } = SCHEMAS_BY_RECORD_TYPE[type];
  const version = {
    type: z.literal(type),
    id,
    updatedAt: timestampSchema,
    baseUpdatedAt: timestampSchema.nullable(),
  };
  return z.discriminatedUnion('deleted', [
    z.object({ ...version, deleted: z.literal(false), data }),
    z.object({ ...version, deleted: z.literal(true), data: z.null() }),
  ]);
}

// The assertions restore the link between `type` and `data`, which Array.map does not preserve.
export const syncRecordSchema = z.discriminatedUnion(
  'type',
  RECORD_TYPES.map(createRecordSchema) as [z.ZodDiscriminatedUnion],
) as z.ZodType as z.ZodType<SyncRecord>;
