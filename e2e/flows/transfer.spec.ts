import { readFile } from 'node:fs/promises';

import { buildDayOneArchive } from '../../packages/core/test/importFiles';
import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';
import { openImportScreen, selectImportFile } from '../support/transfer';

const ENTRY_TEXT = 'Manhã de chuva em Lisboa 🌧️';

async function importFile(app: PreviewApp, bytes: Uint8Array): Promise<void> {
  await openImportScreen(app);
  await selectImportFile(app, 'Export', bytes);
  await app.pressButton('Import now');
  await app.pressButton('Open your journal');
}

async function downloadExport(app: PreviewApp, label: string): Promise<Buffer> {
  await app.pressButton('Settings');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(label)]);
  return readFile(await download.path());
}

test('the text export contains an entry imported from Day One', async ({ app }) => {
  await importFile(app, buildDayOneArchive([{ text: ENTRY_TEXT }]));

  const journal = await downloadExport(app, 'Export journal as text');

  expect(journal.toString()).toContain(ENTRY_TEXT);
});

test('a backup restores the journal on a second device', async ({ app, browser }) => {
  await importFile(app, buildDayOneArchive([{ text: ENTRY_TEXT }]));
  const backup = await downloadExport(app, 'Save a backup');
  const secondApp = new PreviewApp(await browser.newPage());

  await importFile(secondApp, backup);

  await expect(secondApp.getControl('button', new RegExp(ENTRY_TEXT))).toBeVisible();
  await secondApp.page.close();
});
