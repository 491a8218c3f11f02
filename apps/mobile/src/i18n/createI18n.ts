import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

import type { Language } from '@portico/core';
import { createInstance, type i18n as I18n } from 'i18next';

import { I18N_OPTIONS } from './options';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({ ...I18N_OPTIONS, lng: language });
  return i18n;
}
