import type { CalendarDate } from '../../dates';

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createDateFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  } catch {
    return null;
  }
}

/** Returns the date of `timestamp` in `timeZone`, or null if the platform lacks that zone. */
export function toZonedDate(timestamp: number, timeZone: string): CalendarDate | null {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createDateFormat(timeZone));
  }
  // formatToParts mislabels parts on Hermes for iOS (facebook/hermes#1172).
  const [month, day, year] = formatsByTimeZone.get(timeZone)?.format(timestamp).split('/') ?? [];
  return year ? `${year.padStart(4, '0')}-${month}-${day}` : null;
}
