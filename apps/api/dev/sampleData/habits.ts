import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  type CalendarDate,
  deriveCheckInId,
  getWeekday,
  type HabitData,
  type LiveRecord,
} from '@portico/core';

import { buildVersionFields, listPastDates } from './history';

interface SampleHabit extends Pick<HabitData, 'name' | 'days' | 'reminderTime' | 'followUpTime'> {
  ageDays: number;
  /** One scheduled date in this many has no check-in. */
  missInterval: number;
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const SAMPLE_HABITS: SampleHabit[] = [
  {
    name: 'Evening review',
    days: EVERY_DAY,
    reminderTime: '20:30',
    followUpTime: '21:30',
    ageDays: 100,
    missInterval: 24,
  },
  {
    name: 'Read one passage',
    days: EVERY_DAY,
    reminderTime: '07:30',
    followUpTime: null,
    ageDays: 72,
    missInterval: 6,
  },
  {
    name: 'Walk without the phone',
    days: [1, 2, 3, 4, 5],
    reminderTime: '12:45',
    followUpTime: null,
    ageDays: 55,
    missInterval: 9,
  },
  {
    name: 'Cold shower',
    days: [1, 3, 6],
    reminderTime: null,
    followUpTime: null,
    ageDays: 30,
    missInterval: 3,
  },
];

function buildCheckIn(habitId: string, date: CalendarDate): LiveRecord<'checkIn'> {
  return {
    type: 'checkIn',
    id: deriveCheckInId(habitId, date),
    ...buildVersionFields(date, '21:00'),
    data: { habitId, date, state: 'done' },
  };
}

function buildHabitHistory(sample: SampleHabit, today: CalendarDate): LiveRecord[] {
  const { ageDays, missInterval, ...fields } = sample;
  const id = randomUUID();
  const fromDate = addCalendarDays(today, -ageDays);
  const version = buildVersionFields(fromDate, '07:00');
  const schedules = [{ fromDate, days: fields.days }];
  const data = { ...fields, schedules, createdAt: version.updatedAt, archived: false };
  const checkIns = listPastDates(today, ageDays)
    .filter((date) => fields.days.includes(getWeekday(date)))
    .filter((_, index) => (index + 1) % missInterval !== 0)
    .map((date) => buildCheckIn(id, date));
  return [{ type: 'habit', id, ...version, data }, ...checkIns];
}

export function buildSampleHabits(today: CalendarDate): LiveRecord[] {
  return SAMPLE_HABITS.flatMap((sample) => buildHabitHistory(sample, today));
}
