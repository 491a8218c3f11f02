import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { timestampSchema } from '../../records';

const attachmentsSchema = z.array(z.unknown()).nullish();

export const dayOneEntrySchema = z.object({
  /** Absent in the files that converters from other journal apps write. */
  uuid: z.string().nullish(),
  creationDate: z
    .string()
    .transform((isoTime) => parseISO(isoTime).getTime())
    .pipe(timestampSchema),
  timeZone: z.string().nullish(),
  creationOSName: z.string().nullish(),
  text: z.string().nullish(),
  tags: z.array(z.coerce.string()).nullish(),
  location: z.unknown().optional(),
  weather: z.unknown().optional(),
  photos: attachmentsSchema,
  videos: attachmentsSchema,
  audios: attachmentsSchema,
  pdfAttachments: attachmentsSchema,
});
export type DayOneEntry = z.infer<typeof dayOneEntrySchema>;

export const dayOneJournalSchema = z
  .object({
    metadata: z.object({ version: z.unknown().optional() }).nullish(),
    entries: z.array(z.unknown()),
  })
  // Other apps export an `entries` array too.
  .refine(
    ({ metadata, entries }) =>
      metadata ?? entries.some((entry) => dayOneEntrySchema.safeParse(entry).success),
  );
