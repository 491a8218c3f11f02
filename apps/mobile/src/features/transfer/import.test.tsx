import { MAX_IMPORT_BYTE_COUNT, TRANSFER_BATCH_SIZE } from '@portico/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  buildDayOneArchive,
  buildLoopArchive,
} from '../../../../../packages/core/test/importFiles';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { createTestStore, failInsertsInto } from '../../../test/database';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { createBackupBytes, importBytes, listLiveRecords } from '../../../test/transfer';
import { listHabits } from '../../db/habitRepository';

const DAY_ONE_ARCHIVE = buildDayOneArchive([{ text: 'Rain in Lisbon' }, {}, { text: '' }]);
const WEEKLY_HABIT_ARCHIVE = buildLoopArchive([
  { Name: 'Swim', FrequencyDenominator: '7', checkmarks: [['2027-01-05', 'YES_MANUAL']] },
]);

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openPicker(): Promise<void> {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Import or restore');
  await pressButton('Choose a file');
}

async function selectFile(bytes: Uint8Array): Promise<void> {
  device.fileTransfer.selectFile(bytes);
  await openPicker();
}

/** Starts an import of two batches and runs the first. */
async function runFirstBatch(): Promise<void> {
  await selectFile(buildDayOneArchive(times(2 * TRANSFER_BATCH_SIZE, () => ({}))));
  fireEvent.press(await screen.findByRole('button', { name: 'Import now' }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('import preview', () => {
  it('shows the counts before anything is written', async () => {
    await selectFile(DAY_ONE_ARCHIVE);

    expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
    expect(listLiveRecords(device.store)).toEqual([]);
  });

  it('offers no import when the file was already imported', async () => {
    importBytes(device.store, DAY_ONE_ARCHIVE);

    await selectFile(DAY_ONE_ARCHIVE);

    expect(screen.getByLabelText('Already in Portico: 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import now' })).toBeNull();
  });

  it('is not shown when the picker is cancelled', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('requires a weekday for a weekly habit', async () => {
    await selectFile(WEEKLY_HABIT_ARCHIVE);

    await pressControl('checkbox', 'Tuesday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import now' })).toBeDisabled();
  });
});

describe('import', () => {
  it('lists the skipped items in the summary', async () => {
    await selectFile(DAY_ONE_ARCHIVE);

    await pressButton('Import now');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entries without text: 1')).toBeOnTheScreen();
  });

  it('shows the imported entries in the journal', async () => {
    await selectFile(DAY_ONE_ARCHIVE);

    await pressButton('Import now');
    await pressButton('Open your journal');

    expect(await screen.findByRole('button', { name: /Rain in Lisbon/ })).toBeOnTheScreen();
  });

  it('schedules a weekly habit on the selected weekdays from today', async () => {
    await selectFile(WEEKLY_HABIT_ARCHIVE);

    await pressControl('checkbox', 'Saturday');
    await pressButton('Import now');

    expect(listHabits(device.store)[0]?.schedules.at(-1)).toEqual({
      fromDate: '2027-01-08',
      days: [2, 6],
    });
  });

  it('restores a backup while offline', async () => {
    const sourceStore = createTestStore();
    insertJournalEntry(sourceStore);
    device.network.setOnline(false);
    await selectFile(createBackupBytes(sourceStore));

    await pressButton('Import now');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(listLiveRecords(device.store)).toEqual(listLiveRecords(sourceStore));
  });

  it('shows progress between batches', async () => {
    await runFirstBatch();

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('writes no further batch after Stop', async () => {
    await runFirstBatch();

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
    await flushUpdates();

    expect(screen.getByText(/^Import stopped/)).toBeOnTheScreen();
    expect(listLiveRecords(device.store)).toHaveLength(TRANSFER_BATCH_SIZE);
  });
});

describe('import errors', () => {
  it.each([
    ['Portico can’t import this kind of file', Buffer.from('%PDF-1.7')],
    ['This file is incomplete or damaged', DAY_ONE_ARCHIVE.slice(0, -30)],
    ['This backup is from a newer Portico', Buffer.from('{"format":"portico-backup","version":2}')],
    [
      /“5\/1\/27” in 001 Habit 1\/Checkmarks.csv/,
      buildLoopArchive([{ checkmarks: [['5/1/27', 'NO']] }]),
    ],
    [/has nothing in the “Value” column/, buildLoopArchive([{ checkmarks: [['2027-01-05', '']] }])],
  ])('shows "%s" and writes nothing', async (expectedMessage, bytes) => {
    await selectFile(bytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listLiveRecords(device.store)).toEqual([]);
  });

  it('refuses an oversized file without reading it', async () => {
    const file = device.fileTransfer.selectFile(DAY_ONE_ARCHIVE, {
      byteCount: MAX_IMPORT_BYTE_COUNT + 1,
    });

    await openPicker();

    expect(screen.getByText(/up to 200 MB. Export again without photos/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it("deletes the picker's copy of a refused file", async () => {
    const file = device.fileTransfer.selectFile(new Uint8Array());

    await openPicker();

    expect(file.deleteCopy).toHaveBeenCalled();
  });

  it('offers the import again after a write failure', async () => {
    silenceWarnings();
    failInsertsInto(device.store, 'journal_entries');
    await selectFile(DAY_ONE_ARCHIVE);

    await pressButton('Import now');

    expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import now' })).toBeEnabled();
  });
});
