import { describe, expect, it } from 'vitest';

import { toLocalDateTime } from '../dates';
import { resolveEveningReminderDate } from './eveningReminderDate';

describe('resolveEveningReminderDate', () => {
  it.each([
    { eveningTime: '21:00', time: '00:10', expectedDate: '2027-01-07' },
    { eveningTime: '21:00', time: '12:00', expectedDate: '2027-01-08' },
    { eveningTime: '21:00', time: '21:05', expectedDate: '2027-01-08' },
    { eveningTime: '06:00', time: '06:05', expectedDate: '2027-01-08' },
  ])(
    'returns $expectedDate for eveningTime $eveningTime opened on 8 January at $time',
    ({ eveningTime, time, expectedDate }) => {
      const now = toLocalDateTime('2027-01-08', time).getTime();

      expect(resolveEveningReminderDate(eveningTime, now)).toBe(expectedDate);
    },
  );
});
