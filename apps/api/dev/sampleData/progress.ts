import {
  addCalendarDays,
  type CalendarDate,
  deriveCompletionId,
  type LiveRecord,
} from '@portico/core';

import { buildVersionFields } from './history';

const SAVED_QUOTE_IDS = ['4.3-a', '6.6-a', '10.16-a', '2.11-a', '4.49-a', '2.1-a'];
const SAVED_QUOTE_INTERVAL_DAYS = 11;

function buildSavedQuote(quoteId: string, date: CalendarDate): LiveRecord<'savedQuote'> {
  const version = buildVersionFields(date, '07:35');
  return {
    type: 'savedQuote',
    id: quoteId,
    ...version,
    data: { quoteId, savedAt: version.updatedAt },
  };
}

function buildCompletion(id: string, date: CalendarDate): LiveRecord<'completion'> {
  const version = buildVersionFields(date, '22:00');
  return { type: 'completion', id, ...version, data: { finishedAt: version.updatedAt } };
}

export function buildSampleProgress(today: CalendarDate): LiveRecord[] {
  const yesterday = addCalendarDays(today, -1);
  return [
    ...SAVED_QUOTE_IDS.map((quoteId, index) =>
      buildSavedQuote(quoteId, addCalendarDays(yesterday, -index * SAVED_QUOTE_INTERVAL_DAYS)),
    ),
    buildCompletion(deriveCompletionId('book', 1), addCalendarDays(today, -70)),
    buildCompletion(deriveCompletionId('episode', 'episode-01'), addCalendarDays(today, -23)),
    {
      type: 'bookProgress',
      id: '2',
      ...buildVersionFields(yesterday, '07:40'),
      data: { bookId: 2, lastSectionId: '2.11' },
    },
    {
      type: 'episodeProgress',
      id: 'episode-02',
      ...buildVersionFields(yesterday, '18:15'),
      data: { episodeId: 'episode-02', positionSec: 140, playedSec: 140 },
    },
  ];
}
