import { describe, expect, it } from 'vitest';

import { habitFormSchema, type HabitFormValues, suggestFollowUpTime } from './habitForm';

const validValues: HabitFormValues = {
  name: 'Walk',
  days: [1],
  reminderTime: null,
  followUpTime: null,
};

function listErrorCodes(overrides: Partial<HabitFormValues>): string[] {
  const { error } = habitFormSchema.safeParse({ ...validValues, ...overrides });
  return error?.issues.map((issue) => issue.message).sort() ?? [];
}

describe('habitFormSchema', () => {
  it('trims the name before checking its length', () => {
    const name = 'a'.repeat(60);

    expect(habitFormSchema.parse({ ...validValues, name: ` ${name} ` }).name).toBe(name);
  });

  it('accepts a follow-up without a reminder', () => {
    expect(listErrorCodes({ followUpTime: '21:00' })).toEqual([]);
  });

  it.each(['07:59', '08:00'])('rejects followUpTime %s with reminderTime 08:00', (followUpTime) => {
    expect(listErrorCodes({ reminderTime: '08:00', followUpTime })).toEqual(['followUpTooEarly']);
  });

  it('reports every invalid field at once', () => {
    expect(
      listErrorCodes({ name: ' ', days: [], reminderTime: '09:00', followUpTime: '08:00' }),
    ).toEqual(['daysRequired', 'followUpTooEarly', 'nameRequired']);
  });
});

describe('suggestFollowUpTime', () => {
  it.each([
    ['21:00', null],
    ['21:00', '08:00'],
    ['22:00', '21:00'],
    ['23:59', '23:30'],
  ])('returns %s for reminderTime %s', (expectedTime, reminderTime) => {
    expect(suggestFollowUpTime(reminderTime)).toBe(expectedTime);
  });
});
