import { FAKE_ENTITLEMENT_KEY } from '../../apps/mobile/dev/FakeBilling';
import { buildSectionPattern, jumpToSection, openBook } from '../support/bookReader';
import { test } from '../support/fixtures';
import { grantPremium } from '../support/grantPremium';

test('captures the Library and the reader', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await openBook(app, 1);
  await app.captureScreenshot('library-opening');
  await app.pressButton(t('library.contents.title'));
  await app.pressButton(t('library.ending.title', { book: 1 }));
  await app.captureScreenshot('library-ending');
  await app.pressButton(t('library.ending.markFinished'));
  await app.pressButton(new RegExp(`^${t('common.book', { book: 2 })},`));
  await jumpToSection(app, '2.7');
  await app.getControl('heading', new RegExp(t('library.reader.marker'))).waitFor();
  await app.captureScreenshot('library-reader');
  await app.pressButton(t('library.reader.explain', { reference: '2.7' }));
  await app.captureScreenshot('library-section-quotes');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('library.contents.title'));
  await app.captureScreenshot('library-contents');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('library.textSize.title'));
  await app.getControl('radio', t('library.textSize.extraLarge')).click();
  await app.captureScreenshot('library-text-size');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('library-books');
  await app.getControl('button', t('library.glossary.title')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('library-books-locked');
  await app.openTab(t('common.tabs.Today'));
  await app
    .getControl('button', new RegExp(`^${t('common.book', { book: 2 })},`))
    .scrollIntoViewIfNeeded();
  await app.captureScreenshot('library-continue-reading');
});

test('captures an open book after premium ends', async ({ app, page }) => {
  await grantPremium(page);
  await app.launchAsGuest();
  await openBook(app, 8);
  await page.evaluate((entitlementKey) => {
    localStorage.removeItem(entitlementKey);
    document.dispatchEvent(new Event('visibilitychange'));
  }, FAKE_ENTITLEMENT_KEY);
  await app.getControl('button', app.t('subscription.unlock')).waitFor();
  await app.captureScreenshot('library-locked-book');
});

test('captures the glossary', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.openTab(t('common.tabs.Library'));
  await app.pressButton(t('library.glossary.title'));
  await app.captureScreenshot('library-glossary');
  await app.enterText(t('library.glossary.search'), 'xyzzy');
  await app.captureScreenshot('library-glossary-empty');
  await app.enterText(t('library.glossary.search'), 'front');
  await app.pressButton(buildSectionPattern(app, '1.11'));
  await app.captureScreenshot('library-linked-section');
});
