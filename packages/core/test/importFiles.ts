import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

export type TextsByPath = Record<string, string>;

export function zipTexts(textsByPath: TextsByPath): Uint8Array {
  const files = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)] as const);
  return zipSync(Object.fromEntries(files));
}

/** Each item of `entries` overrides the fields of a valid entry. Its index determines its uuid. */
export function buildDayOneJournal(entries: object[], version = '1.0'): string {
  const completeEntries = entries.map((overrides, index) => ({
    uuid: index.toString(16).toUpperCase().padStart(32, '0'),
    creationDate: '2025-03-10T12:00:00Z',
    timeZone: 'Europe/Lisbon',
    text: `Entry ${index}`,
    ...overrides,
  }));
  return JSON.stringify({ metadata: { version }, entries: completeEntries }, null, 2);
}

export function buildDayOneArchive(entries: object[], version?: string): Uint8Array {
  return zipTexts({ 'Journal.json': buildDayOneJournal(entries, version) });
}

const DEFAULT_HABIT_CELLS = {
  Name: '',
  Type: 'YES_NO',
  Question: '',
  Description: '',
  FrequencyNumerator: '1',
  FrequencyDenominator: '1',
  Color: '#5E35B1',
  Unit: '',
  'Target Type': '',
  'Target Value': '',
  'Archived?': 'false',
};

export type LoopHabitFixture = Partial<typeof DEFAULT_HABIT_CELLS> & {
  checkmarks?: [date: string, value: string, notes?: string][];
};

/** Builds the files of a Loop export in the layout of version 2.3.1 and later. */
export function buildLoopFiles(habits: LoopHabitFixture[]): TextsByPath {
  const textsByPath: TextsByPath = {};
  const habitRows = habits.map(({ checkmarks = [], ...cells }, index) => {
    const position = String(index + 1).padStart(3, '0');
    const row = {
      Position: position,
      ...DEFAULT_HABIT_CELLS,
      Name: `Habit ${index + 1}`,
      ...cells,
    };
    textsByPath[`${position} ${row.Name.replace(/[^\w ]/g, '')}/Checkmarks.csv`] = Papa.unparse(
      [
        ['Date', 'Value', 'Notes'],
        ...checkmarks.map(([date, value, notes = '']) => [date, value, notes]),
      ],
      { newline: '\n' },
    );
    return row;
  });
  return { ...textsByPath, 'Habits.csv': Papa.unparse(habitRows, { newline: '\n' }) };
}

export function buildLoopArchive(habits: LoopHabitFixture[]): Uint8Array {
  return zipTexts(buildLoopFiles(habits));
}
