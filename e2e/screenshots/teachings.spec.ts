import { loadContent } from '@portico/content';

import { test } from '../support/fixtures';
import { grantPremium } from '../support/grantPremium';
import type { PreviewApp } from '../support/PreviewApp';

async function openPrinciple(app: PreviewApp, principleIndex: number): Promise<void> {
  await app.openTab(app.t('common.tabs.Explore'));
  await app.pressButton(new RegExp(`^${app.t('explore.teachings')}`));
  await app.pressButton(
    new RegExp(`^${loadContent(app.language).principles[principleIndex]?.title}`),
  );
}

async function selectSegment(app: PreviewApp, segment: 'quotes' | 'practice'): Promise<void> {
  await app.page
    .getByLabel(app.t(`teachings.segments.${segment}`), { exact: true })
    .last()
    .click();
}

test('captures a principle for a free user', async ({ app }) => {
  await app.launchAsGuest();
  await openPrinciple(app, 0);
  await app.captureScreenshot('teachings-learn-locked');
  await selectSegment(app, 'quotes');
  await app.captureScreenshot('teachings-quotes');
  await selectSegment(app, 'practice');
  await app.captureScreenshot('teachings-practice-locked');
});

test('captures the teachings for a subscriber', async ({ app, page }) => {
  const { t } = app;
  await grantPremium(page);
  await app.launchAsGuest();
  await openPrinciple(app, 1);
  await app.captureScreenshot('teachings-learn');
  await selectSegment(app, 'practice');
  await app
    .getControl('checkbox', new RegExp(`^${t('teachings.exercise', { number: 1 })}`))
    .click();
  await app.captureScreenshot('teachings-practice');
  await app
    .getControl('heading', t('teachings.reflections'))
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await app.captureScreenshot('teachings-reflections');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('teachings');
});
