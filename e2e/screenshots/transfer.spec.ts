import { addCalendarDays, toCalendarDate } from '@portico/core';
import times from 'lodash/times';

import {
  buildDayOneArchive,
  buildLoopArchive,
  type LoopHabitFixture,
} from '../../packages/core/test/importFiles';
import { test } from '../support/fixtures';
import { openImportScreen, selectImportFile } from '../support/transfer';

const TODAY = toCalendarDate(Date.now());

function buildCheckmarks(count: number, stepDayCount: number): LoopHabitFixture['checkmarks'] {
  return times(count, (index) => [addCalendarDays(TODAY, -1 - index * stepDayCount), 'YES_MANUAL']);
}

test('captures the Day One import', async ({ app, page }) => {
  const { t } = app;
  const archive = buildDayOneArchive(
    times(1284, (index) => ({
      creationDate: `${addCalendarDays(TODAY, -1 - index)}T12:00:00Z`,
      text: index % 100 === 99 ? '' : 'Walked home along the river and left the phone in my bag.',
      photos: index % 6 === 3 ? [{}] : [],
    })),
  );
  await openImportScreen(app);
  await app.captureScreenshot('transfer-start');
  await selectImportFile(app, 'Export-Journal.zip', archive.slice(0, 500));
  await page.getByText(t('transfer.errors.corruptFile.title')).waitFor();
  await app.captureScreenshot('transfer-error');
  await selectImportFile(app, 'Export-Journal.zip', archive);
  await page.getByText(t('transfer.preview.ready')).waitFor();
  await app.captureScreenshot('transfer-preview');
  await app.pressButton(t('transfer.preview.confirm'));
  await page.getByText(t('transfer.summary.imported')).waitFor();
  await app.captureScreenshot('transfer-summary');
});

test('captures the Loop import', async ({ app }) => {
  const archive = buildLoopArchive([
    {
      Name: 'Read ten pages',
      Question: 'Did you read today?',
      checkmarks: buildCheckmarks(212, 1),
    },
    {
      Name: 'Run',
      FrequencyNumerator: '3',
      FrequencyDenominator: '7',
      checkmarks: buildCheckmarks(80, 2),
    },
    { Name: 'Call my parents', FrequencyDenominator: '7', checkmarks: buildCheckmarks(30, 7) },
  ]);
  await openImportScreen(app);
  await selectImportFile(app, `Loop Habits CSV ${TODAY}.zip`, archive);
  await app.getControl('button', app.t('transfer.preview.confirm')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('transfer-weekdays');
});

test('captures the data rows of Settings', async ({ app }) => {
  await app.launchAsGuest();
  await app.pressButton(app.t('settings.title'));
  await app.getControl('button', app.t('transfer.settings.import')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('transfer-settings');
});
