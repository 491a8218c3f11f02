import { test } from '../support/fixtures';

test('captures the paywall and the premium status', async ({ app, page }) => {
  const { t } = app;
  await app.launchAsGuest();
  await page.addStyleTag({ content: '[data-testid="billing-control"] { opacity: 0 }' });
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('subscription.restore'));
  await app.captureScreenshot('subscription-free');
  await app.pressButton(new RegExp(`^${t('subscription.title')}`));
  await app.getControl('button', t('subscription.buy')).waitFor();
  await app.captureScreenshot('subscription-paywall');
  await app.openTab('fail');
  await app.pressButton(t('subscription.buy'));
  await app.captureScreenshot('subscription-paywall-error');
  await app.openTab('succeed');
  await app.pressButton(t('subscription.buy'));
  await app.captureScreenshot('subscription-active');
});
