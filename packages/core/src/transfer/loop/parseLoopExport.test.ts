import { describe, expect, it } from 'vitest';

import {
  buildLoopArchive,
  buildLoopFiles,
  type LoopHabitFixture,
  zipTexts,
} from '../../../test/importFiles';
import { deriveCheckInId, deriveImportedHabitId } from '../../records';
import { ImportFileError } from '../ImportFileError';
import { type LoopExport, parseLoopExport } from './parseLoopExport';

const LEGACY_HEADER = 'Position,Name,Question,Description,NumRepetitions,Interval,Color';

function parseHabits(habits: LoopHabitFixture[]): LoopExport {
  return parseLoopExport(buildLoopArchive(habits));
}

function parseLegacyHabit(checkmarksText: string): LoopExport {
  return parseLoopExport(
    zipTexts({
      'Habits.csv': `${LEGACY_HEADER}\n001,Swim,,,3,7,#039BE5\n`,
      '001 Swim/Checkmarks.csv': checkmarksText,
    }),
  );
}

describe('parseLoopExport', () => {
  it('creates a check-in for YES_MANUAL only', () => {
    const values = ['YES_MANUAL', 'YES_AUTO', 'NO', 'SKIP', 'UNKNOWN'];
    const habitId = deriveImportedHabitId('Read');

    const { checkIns } = parseHabits([
      { Name: 'Read', checkmarks: values.map((value, index) => [`2026-05-0${index + 1}`, value]) },
    ]);

    expect(checkIns).toEqual([
      { id: deriveCheckInId(habitId, '2026-05-01'), habitId, date: '2026-05-01', state: 'done' },
    ]);
  });

  it('reads the layout of versions up to 2.3.0', () => {
    expect(
      parseLegacyHabit('2026-05-04,2\n2026-05-03,3\n2026-05-02,1\n2026-05-01,2\n').habits,
    ).toMatchObject([
      {
        name: 'Swim',
        repetitionCount: 3,
        intervalDayCount: 7,
        isArchived: false,
        doneDates: ['2026-05-01', '2026-05-04'],
        skipDates: ['2026-05-03'],
      },
    ]);
  });

  it('joins directories on position when their names are empty', () => {
    const { habits } = parseHabits([
      { Name: '瞑想', checkmarks: [['2026-05-01', 'YES_MANUAL']] },
      { Name: '読書', checkmarks: [['2026-05-02', 'YES_MANUAL']] },
    ]);
    expect(habits.map(({ doneDates }) => doneDates)).toEqual([['2026-05-01'], ['2026-05-02']]);
  });

  it('ignores the root Checkmarks.csv', () => {
    const files = { ...buildLoopFiles([{}]), 'Checkmarks.csv': 'Date,Habit 1,\n2026-05-01,2,\n' };
    expect(parseLoopExport(zipTexts(files)).checkIns).toEqual([]);
  });

  it('reads the archived flag', () => {
    expect(
      parseHabits([{ 'Archived?': 'true' }, {}]).habits.map(({ isArchived }) => isArchived),
    ).toEqual([true, false]);
  });

  it('counts descriptions and notes', () => {
    expect(
      parseHabits([
        { Question: 'Did you, today?', checkmarks: [['2026-05-01', 'NO', 'Ill,\n"again"']] },
      ]).skippedItems,
    ).toEqual([
      { reason: 'habitDescription', count: 1 },
      { reason: 'note', count: 1 },
    ]);
  });

  it('refuses a date in an ambiguous format', () => {
    expect(() => parseHabits([{ checkmarks: [['01/02/2026', 'YES_MANUAL']] }])).toThrow(
      new ImportFileError('invalidValue', {
        path: '001 Habit 1/Checkmarks.csv',
        value: '01/02/2026',
      }),
    );
  });

  it.each(['Type', 'Target Type'])('refuses an unknown value in the column %s', (columnName) => {
    expect(() => parseHabits([{ [columnName]: 'Other' }])).toThrow(
      new ImportFileError('invalidValue', { path: 'Habits.csv', value: 'Other' }),
    );
  });

  it('names the column of a required cell that is empty', () => {
    expect(() =>
      parseLoopExport(zipTexts({ 'Habits.csv': `${LEGACY_HEADER}\n001,Swim,,,3,,#039BE5` })),
    ).toThrow(new ImportFileError('emptyCell', { path: 'Habits.csv', value: 'Interval' }));
  });

  it('refuses Habits.csv without a required column', () => {
    expect(() =>
      parseLoopExport(zipTexts({ 'Habits.csv': 'Position,Color\n001,#039BE5' })),
    ).toThrow(new ImportFileError('missingColumn', { path: 'Habits.csv', value: 'name' }));
  });
});

describe('Loop habit names', () => {
  it('gives one id to the composed and decomposed forms of a name', () => {
    expect(parseHabits([{ Name: 'Oração'.normalize('NFD') }])).toEqual(
      parseHabits([{ Name: 'Oração' }]),
    );
  });

  it('numbers a duplicate name', () => {
    expect(
      parseHabits([{ Name: 'Read' }, { Name: 'Read (2)' }, { Name: 'Read' }]).habits.map(
        ({ name }) => name,
      ),
    ).toEqual(['Read', 'Read (2)', 'Read (3)']);
  });

  it('truncates a name to 60 code points and reports it', () => {
    expect(parseHabits([{ Name: '🏃'.repeat(61) }])).toMatchObject({
      habits: [{ name: `${'🏃'.repeat(59)}…` }],
      skippedItems: [{ reason: 'habitNameEnd', count: 1 }],
    });
  });

  it('gives distinct ids to names that are equal before or after truncation', () => {
    const { habits } = parseHabits(
      ['A', 'A', 'B'].map((ending) => ({ Name: 'x'.repeat(70) + ending })),
    );
    expect(new Set(habits.map(({ id }) => id)).size).toBe(3);
  });
});

describe('numerical Loop habits', () => {
  it.each([
    { targetType: 'AT_LEAST', interval: '1', value: '2500', checkInCount: 1 },
    { targetType: 'AT_LEAST', interval: '1', value: '2000', checkInCount: 0 },
    { targetType: 'AT_LEAST', interval: '7', value: '1000', checkInCount: 1 },
    { targetType: 'AT_LEAST', interval: '7', value: 'NO', checkInCount: 0 },
    { targetType: 'AT_MOST', interval: '1', value: 'NO', checkInCount: 1 },
    { targetType: 'AT_MOST', interval: '1', value: '3000', checkInCount: 0 },
    { targetType: 'AT_MOST', interval: '1', value: 'SKIP', checkInCount: 0 },
    { targetType: 'AT_MOST', interval: '1', value: 'UNKNOWN', checkInCount: 0 },
  ])(
    'creates $checkInCount check-ins for $value with $targetType 2.5 per $interval days',
    ({ targetType, interval, value, checkInCount }) => {
      const habit = {
        Type: 'NUMERICAL',
        'Target Type': targetType,
        'Target Value': '2,5',
        FrequencyDenominator: interval,
      };
      expect(
        parseHabits([{ ...habit, checkmarks: [['2026-05-01', value]] }]).checkIns,
      ).toHaveLength(checkInCount);
    },
  );

  it('counts any amount as done when the export has no target', () => {
    expect(parseLegacyHabit('2026-05-02,0\n2026-05-01,12000\n')).toMatchObject({
      checkIns: [{ date: '2026-05-01' }],
      skippedItems: [{ reason: 'amount', count: 1 }],
    });
  });
});
