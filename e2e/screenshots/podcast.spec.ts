import type { Locator } from '@playwright/test';

import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openEpisode(app: PreviewApp, number: number): Promise<void> {
  await app.pressButton(new RegExp(`^${app.t('podcast.episodeNumber', { number })},`));
}

test.beforeEach(async ({ app }) => {
  await app.launchAsGuest();
  await app.openTab(app.t('common.tabs.Library'));
  await app.openTab(app.t('library.podcast'));
});

test('captures an episode in progress', async ({ app, page }) => {
  const { t } = app;
  await openEpisode(app, 1);
  await app.captureScreenshot('podcast-episode');
  await app.pressButton(t('podcast.downloads.start'));
  await app.getControl('button', t('podcast.downloads.remove')).waitFor();
  await page.getByTestId('scrubber').click();
  await app.pressButton(t('podcast.player.rateLabel', { rate: 1 }));
  await app.pressButton(t('podcast.sleepTimer.title'));
  await app.captureScreenshot('podcast-sleep-timer');
  await app.getControl('radio', t('podcast.sleepTimer.minutes', { count: 2 })).click();
  await app.pressButton(t('podcast.player.play'));
  await app.captureScreenshot('podcast-playing');
  await scrollToTop(app.getControl('button', t('podcast.readBook', { book: 1 })));
  await app.captureScreenshot('podcast-question');
  await app.pressButton(t('podcast.transcript'));
  await scrollToTop(app.getControl('heading', t('podcast.sources')));
  await app.captureScreenshot('podcast-transcript');

  await app.pressButton(t('common.back'));
  const downloadsRow = app.getControl('button', new RegExp(`^${t('podcast.downloads.title')},`));
  await scrollToTop(downloadsRow);
  await app.captureScreenshot('podcast-list');
  await downloadsRow.click();
  await app.captureScreenshot('podcast-downloads');
  await app.pressButton(t('common.close'));
  await app.openTab(t('common.tabs.Today'));
  await scrollToTop(app.getControl('heading', t('podcast.continueListening')));
  await app.captureScreenshot('podcast-continue');
});

test('captures an episode offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.captureScreenshot('podcast-list-offline');
  await openEpisode(app, 2);
  await app.pressButton(app.t('podcast.downloads.start'));
  await app.getControl('button', app.t('common.retry')).waitFor();
  await app.captureScreenshot('podcast-offline');
});
