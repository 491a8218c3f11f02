import { loadContent } from '@portico/content';

import { test } from '../support/fixtures';

test('captures search', async ({ app }) => {
  const { t } = app;
  const { themes, misattributions } = loadContent(app.language);
  await app.launchAsGuest();
  await app.openTab(t('common.tabs.Explore'));
  await app.captureScreenshot('explore');
  await app.enterText(t('explore.search'), String(misattributions[0]?.saying));
  await app.captureScreenshot('explore-misattribution');
  await app.enterText(t('explore.search'), 'xqzzy');
  await app.captureScreenshot('explore-no-matches');
  await app.enterText(t('explore.search'), String(themes[0]?.name));
  await app.captureScreenshot('explore-search');
  await app.openTab(t('explore.scopes.sections'));
  await app.captureScreenshot('explore-full-text');
});

test('captures a quote and Saved', async ({ app }) => {
  const { t } = app;
  const savedLabel = new RegExp(`^${t('explore.saved.title')},`);
  await app.launchAsGuest();
  await app.openTab(t('common.tabs.Explore'));
  await app.pressButton(savedLabel);
  await app.captureScreenshot('saved-empty');
  await app.pressButton(t('common.back'));
  await app.enterText(t('explore.search'), '6.6');
  const quote = loadContent(app.language).quotesById.get('6.6-a');
  await app.pressButton(new RegExp(String(quote?.text)));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('quote');
  await app.pressButton(t('explore.share.title'));
  await app.captureScreenshot('quote-share');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.clearSearch'));
  await app.pressButton(savedLabel);
  await app.captureScreenshot('saved');
});
