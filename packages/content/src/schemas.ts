import { bookIdSchema, languageSchema } from '@portico/core';
import * as z from 'zod';

const textSchema = z.string().min(1);
const sectionIdSchema = z.string().regex(/^\d+\.\d+$/);
const quoteIdSchema = z.string().regex(/^\d+\.\d+-[a-z]$/);

const principleIdSchema = z.enum(['control', 'amor_fati', 'memento_mori']);
export type PrincipleId = z.infer<typeof principleIdSchema>;

const manifestSchema = z.strictObject({
  version: z.int().positive(),
  language: languageSchema,
});

export const bookSchema = z.strictObject({
  id: bookIdSchema,
  title: textSchema,
  intro: textSchema,
  premium: z.boolean(),
  sectionIds: z.array(sectionIdSchema),
});
export type Book = z.infer<typeof bookSchema>;

export const sectionSchema = z.strictObject({
  id: sectionIdSchema,
  bookId: bookIdSchema,
  order: z.int().positive(),
  text: textSchema,
});
export type Section = z.infer<typeof sectionSchema>;

export const quoteSchema = z.strictObject({
  id: quoteIdSchema,
  bookId: bookIdSchema,
  sectionRef: sectionIdSchema,
  text: textSchema,
  context: textSchema,
  explanation: textSchema,
  themeIds: z.array(textSchema).min(1).max(3),
  principleIds: z.array(principleIdSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const themeSchema = z.strictObject({ id: textSchema, name: textSchema });
export type QuoteTheme = z.infer<typeof themeSchema>;

const exerciseSchema = z.strictObject({ id: textSchema, text: textSchema });
export type Exercise = z.infer<typeof exerciseSchema>;

export const principleSchema = z.strictObject({
  id: principleIdSchema,
  title: textSchema,
  summary: textSchema,
  body: textSchema,
  quoteIds: z.array(quoteIdSchema),
  /** Exercise ids are unique across principles. */
  exercises: z.array(exerciseSchema),
  prompts: z.array(textSchema),
  premium: z.boolean(),
});
export type Principle = z.infer<typeof principleSchema>;

export const episodeSchema = z.strictObject({
  id: z.string().regex(/^episode-\d\d$/),
  number: bookIdSchema,
  bookId: bookIdSchema,
  title: textSchema,
  durationSec: z.int().positive(),
  /** Path and query string, relative to the API's base URL. */
  audioUrl: z.string().startsWith('/episodes/'),
  lesson: textSchema,
  question: textSchema,
  premium: z.boolean(),
  transcript: textSchema,
  sources: z.array(textSchema).min(1),
});
export type Episode = z.infer<typeof episodeSchema>;

const promptsSchema = z.strictObject({
  morning: z.array(textSchema).min(1),
  evening: z.array(textSchema).min(1),
});

export const glossaryEntrySchema = z.strictObject({
  id: textSchema,
  kind: z.enum(['term', 'person']),
  name: textSchema,
  definition: textSchema,
  sectionRefs: z.array(sectionIdSchema),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;

export const misattributionSchema = z.strictObject({
  id: textSchema,
  saying: textSchema,
  note: textSchema,
  /** The nearest real passages. They are quotes, so they are free to read. */
  quoteIds: z.array(quoteIdSchema).min(1),
});
export type Misattribution = z.infer<typeof misattributionSchema>;

export const contentFilesSchema = z.object({
  manifest: manifestSchema,
  books: z.array(bookSchema),
  sections: z.array(sectionSchema),
  quotes: z.array(quoteSchema),
  themes: z.array(themeSchema),
  principles: z.array(principleSchema),
  episodes: z.array(episodeSchema),
  prompts: promptsSchema,
  glossary: z.array(glossaryEntrySchema),
  misattributions: z.array(misattributionSchema),
});
export type ContentFiles = z.infer<typeof contentFilesSchema>;
