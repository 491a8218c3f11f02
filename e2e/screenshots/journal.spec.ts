import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const ENTRIES = [
  {
    time: '2026-03-12T08:00',
    type: 'morning',
    body: 'First day at the new clinic. I can prepare well; whether they like me is not mine to arrange.',
  },
  {
    time: '2027-03-11T08:00',
    type: 'morning',
    body: 'Call Dad before lunch, and listen without planning my answer.',
  },
  {
    time: '2027-03-11T21:00',
    type: 'evening',
    body: 'He told the story about the boat again. This time I asked a question, and there was a part I had never heard.',
  },
  { time: '2027-03-12T08:00', type: 'morning', body: 'One thing at a time today. Listen first.' },
] as const;

async function writeEntries(app: PreviewApp): Promise<void> {
  for (const { time, type, body } of ENTRIES) {
    await app.page.clock.setSystemTime(time);
    await app.launchApp();
    await app.pressButton(new RegExp(`^${app.t(`journal.types.${type}`)},`));
    await app.saveEntry(body);
  }
}

test('captures the journal', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.openTab(t('common.tabs.Journal'));
  await app.captureScreenshot('journal-empty');
  await writeEntries(app);
  await app.getControl('button', /clinic/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('today-on-this-day');
  await app.openTab(t('common.tabs.Journal'));
  await app.captureScreenshot('journal');
  await app.enterText(t('timeline.search'), 'listen');
  await app.captureScreenshot('journal-search');
  await app.pressButton(t('timeline.calendar'));
  await app.captureScreenshot('journal-calendar');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('review.title'));
  await app.captureScreenshot('journal-weekly-review');
});

test('captures the lock screen', async ({ app, page }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.pressButton(t('settings.title'));
  page.once('dialog', (dialog) => void dialog.accept());
  await app.getControl('switch', t('appLock.title')).click();
  await app.captureScreenshot('settings-app-lock');
  await app.launchApp();
  await app.captureScreenshot('app-lock');
});
