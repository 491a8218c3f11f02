import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { Habit } from '../habits';
import { planReminders, type ReminderPlanInput } from './planReminders';

function buildHabit({ days = [0, 1, 2, 3, 4, 5, 6], ...overrides }: Partial<Habit> = {}): Habit {
  return {
    id: 'habit-1',
    name: 'Walk',
    days,
    schedules: [{ fromDate: '2027-01-01', days }],
    reminderTime: '08:00',
    followUpTime: '21:00',
    createdAt: 0,
    archived: false,
    ...overrides,
  };
}

function summarizePlan(overrides: Partial<ReminderPlanInput>): string[] {
  return planReminders({
    settings: { morningTime: null, eveningTime: null },
    habits: [buildHabit()],
    doneCheckIns: [],
    now: Date.parse('2027-01-08T09:00Z'),
    maxPendingCount: 3,
    ...overrides,
  }).map(({ kind, date, time }) => `${kind} ${date} ${time}`);
}

beforeEach(() => {
  vi.stubEnv('TZ', 'UTC');
});
afterEach(() => {
  vi.unstubAllEnvs();
});

describe('planReminders', () => {
  it('plans upcoming reminders in order, ending with the renewal', () => {
    expect(summarizePlan({})).toEqual([
      'followUp 2027-01-08 21:00',
      'habit 2027-01-09 08:00',
      'renewal 2027-01-09 21:00',
    ]);
  });

  it('skips a date that is checked in', () => {
    expect(summarizePlan({ doneCheckIns: [{ habitId: 'habit-1', date: '2027-01-08' }] })[0]).toBe(
      'habit 2027-01-09 08:00',
    );
  });

  it('skips unscheduled weekdays', () => {
    expect(summarizePlan({ habits: [buildHabit({ days: [1] })] })[0]).toBe(
      'habit 2027-01-11 08:00',
    );
  });

  it('plans nothing for a paused habit', () => {
    expect(summarizePlan({ habits: [buildHabit({ archived: true })] })).toEqual([]);
  });

  it('counts the repeating reminders against maxPendingCount', () => {
    expect(summarizePlan({ settings: { morningTime: '07:00', eveningTime: null } })).toEqual([
      'morning null 07:00',
      'followUp 2027-01-08 21:00',
      'renewal 2027-01-09 08:00',
    ]);
  });

  it('keeps a reminder that a daylight saving transition moves into the future', () => {
    vi.stubEnv('TZ', 'Europe/Madrid');
    const now = Date.parse('2027-03-28T03:10+02:00');

    expect(summarizePlan({ now, habits: [buildHabit({ reminderTime: '02:30' })] })[0]).toBe(
      'habit 2027-03-28 02:30',
    );
  });
});
