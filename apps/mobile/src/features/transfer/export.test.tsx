import { screen, waitFor } from '@testing-library/react-native';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';

const JOURNAL_URI = 'file:///cache/exports/portico-journal-2027-01-08.txt';
const BACKUP_URI = 'file:///cache/exports/portico-backup-2027-01-08.json';

async function openSettings(entryBodies = ['Listen first.']): Promise<TestDevice> {
  const device = createTestDevice();
  entryBodies.forEach((body) => insertJournalEntry(device.store, { body }));
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

describe('export', () => {
  it('shares the journal as a text file', async () => {
    const { sharing, fileTransfer } = await openSettings();

    await pressButton('Export journal as text');

    await waitFor(() =>
      expect(sharing.sharedFiles).toEqual([{ uri: JOURNAL_URI, mimeType: 'text/plain' }]),
    );
    expect(fileTransfer.textsByUri.get(JOURNAL_URI)).toContain('Listen first.');
  });

  it('shares a backup as a JSON file', async () => {
    const { sharing, fileTransfer } = await openSettings();

    await pressButton('Save a backup');

    await waitFor(() =>
      expect(sharing.sharedFiles).toEqual([{ uri: BACKUP_URI, mimeType: 'application/json' }]),
    );
    expect(JSON.parse(fileTransfer.textsByUri.get(BACKUP_URI) ?? '')).toMatchObject({
      records: [{ data: { body: 'Listen first.' } }],
    });
  });

  it('shares no file when the journal is empty', async () => {
    const { sharing } = await openSettings([]);

    await pressButton('Export journal as text');

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  it('deletes the previous file at the next export', async () => {
    const { fileTransfer } = await openSettings();

    await pressButton('Export journal as text');
    await pressButton('Save a backup');

    expect([...fileTransfer.textsByUri.keys()]).toEqual([BACKUP_URI]);
  });

  it('deletes the file at the next launch', async () => {
    const device = await openSettings();
    await pressButton('Save a backup');

    await restartApp(device);

    expect(device.fileTransfer.textsByUri.size).toBe(0);
  });

  it('shows an error when the disk is full', async () => {
    silenceWarnings();
    const { fileTransfer } = await openSettings();
    fileTransfer.isDiskFull = true;

    await pressButton('Save a backup');

    expect(screen.getByText(/The file couldn’t be shared/)).toBeOnTheScreen();
  });

  it('leaves no partial file when the disk is full', async () => {
    silenceWarnings();
    const { fileTransfer } = await openSettings();
    fileTransfer.isDiskFull = true;

    await pressButton('Save a backup');

    expect(fileTransfer.textsByUri.size).toBe(0);
  });
});
