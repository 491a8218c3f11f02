import { type CalendarDate, type Language, type TimeOfDay, toLocalDateTime } from '@portico/core';
import type { Day, Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, es, pt: ptBR };

const ENGLISH_DATE_PATTERNS = {
  full: 'EEEE, MMMM d, y',
  long: 'MMMM d, y',
  weekdayMonthDay: 'EEEE, MMMM d',
  monthDay: 'MMM d',
  monthYear: 'MMMM y',
};

const IBERIAN_DATE_PATTERNS: typeof ENGLISH_DATE_PATTERNS = {
  full: "EEEE, d 'de' MMMM 'de' y",
  long: "d 'de' MMMM 'de' y",
  weekdayMonthDay: "EEEE, d 'de' MMMM",
  monthDay: 'd MMM',
  monthYear: "MMMM 'de' y",
};

// No time zone has a transition on this date, so every wall-clock time exists on it.
export const TIME_REFERENCE_DATE = '2020-01-15';

/** Spanish and Portuguese names are lower case. Apply `upperFirst` at the start of a heading. */
export interface Formatters {
  formatDate: (date: CalendarDate, style: keyof typeof ENGLISH_DATE_PATTERNS) => string;
  formatTime: (time: TimeOfDay) => string;
  /** `weekday` is 0 for Sunday. */
  formatWeekday: (weekday: number, width: 'narrow' | 'short' | 'wide') => string;
}

export function createFormatters(language: Language, uses24HourClock: boolean): Formatters {
  const locale = DATE_LOCALES[language];
  const datePatterns = language === 'en' ? ENGLISH_DATE_PATTERNS : IBERIAN_DATE_PATTERNS;
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  return {
    formatDate: (date, style) => format(toLocalDateTime(date), datePatterns[style], { locale }),
    formatTime: (time) =>
      format(toLocalDateTime(TIME_REFERENCE_DATE, time), timePattern, { locale }),
    formatWeekday: (weekday, width) => {
      const name = locale.localize.day(weekday as Day, { width: 'wide' });
      return { narrow: name.charAt(0).toUpperCase(), short: name.slice(0, 3), wide: name }[width];
    },
  };
}
