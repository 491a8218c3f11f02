import { openBook } from '../support/bookReader';
import { expect, test } from '../support/fixtures';
import { grantPremium } from '../support/grantPremium';
import type { PreviewApp } from '../support/PreviewApp';

async function openCitadel(app: PreviewApp): Promise<void> {
  await app.openTab(app.t('common.tabs.Library'));
  await app.pressButton(new RegExp(`^${app.t('citadel.title')}`));
}

async function finishBook(app: PreviewApp, bookId: number): Promise<void> {
  await openBook(app, bookId);
  await app.pressButton(app.t('library.contents.title'));
  await app.pressButton(app.t('library.ending.title', { book: bookId }));
  await app.pressButton(app.t('library.ending.markFinished'));
}

async function scrollToHeading(app: PreviewApp, name: string): Promise<void> {
  await app.getControl('heading', name).evaluate((heading) => heading.scrollIntoView());
}

test('captures the citadel without points', async ({ app }) => {
  await app.launchAsGuest();
  await openCitadel(app);
  await app.captureScreenshot('citadel-first-level');
  await scrollToHeading(app, app.t('citadel.history.title'));
  await app.captureScreenshot('citadel-history-empty');
});

test('captures a level-up and the citadel after it', async ({ app, page }) => {
  const { t } = app;
  await grantPremium(page);
  await app.launchAsGuest();
  await app.pressButton(t('today.reflect'));
  await app.saveEntry('Festina lente.');
  for (const bookId of [1, 3, 5]) {
    await finishBook(app, bookId);
    await app.pressButton(t('common.back'));
    await finishBook(app, bookId + 1);
    await expect(page.getByTestId('animated-structure')).toBeVisible();
    await expect(page.getByTestId('animated-structure')).toHaveCSS('opacity', '1');
    await app.captureScreenshot('citadel-level-up');
    await app.pressButton(t('common.continue'));
    await app.pressButton(t('common.back'));
  }
  await openCitadel(app);
  await app.captureScreenshot('citadel');
  await scrollToHeading(app, t('citadel.sourcesTitle'));
  await app.captureScreenshot('citadel-sources');
  await scrollToHeading(app, t('citadel.history.title'));
  await app.captureScreenshot('citadel-history');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('citadel-banner');
});
