import { type Language, selectSupportedLanguage } from '@portico/core';
import { useTranslation } from 'react-i18next';

/** Each language is named in that language, whatever the active one is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

export function useLanguage(): Language {
  return selectSupportedLanguage(useTranslation().i18n.language);
}
