import { type Language, selectSupportedLanguage } from '@portico/core';
import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  language: Language;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    language: selectSupportedLanguage(locale.languageCode),
    uses24HourClock: calendar.uses24hourClock ?? false,
    // expo-localization numbers weekdays from 1 for Sunday.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
