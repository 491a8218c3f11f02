import * as z from 'zod';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Returns the language for an ISO 639-1 `languageCode`, or English when it is unsupported. */
export function selectSupportedLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
