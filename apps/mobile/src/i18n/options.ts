import type { Language } from '@portico/core';
import type { InitOptions } from 'i18next';

import { en } from './en';
import { es } from './es';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  pt: { translation: pt },
};

// With inline resources and initAsync off, init completes before it returns.
export const I18N_OPTIONS: InitOptions = {
  resources: RESOURCES,
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
};
