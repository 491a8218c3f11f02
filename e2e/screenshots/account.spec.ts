import { test } from '../support/fixtures';
import { createUniqueEmail, requestCode, signIn, submitSignIn } from '../support/signIn';

const SYNC_URL_PATTERN = /\/sync(\?|$)/;

test('captures sign-in and the first sync', async ({ app, page }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.pressButton(t('settings.title'));
  await app.captureScreenshot('account-guest');
  await app.pressButton(t('account.signIn.title'));
  await app.captureScreenshot('account-email');
  const code = await requestCode(app, createUniqueEmail());
  await app.enterText(t('account.code.label'), code === '481516' ? '234200' : '481516');
  await page.getByText(t('account.errors.code_invalid')).waitFor();
  await app.captureScreenshot('account-code');
  // A route that is never continued keeps the first sync in progress.
  await page.route(SYNC_URL_PATTERN, () => undefined);
  await app.enterText(t('account.code.label'), code);
  await app.getControl('button', t('sync.syncNow')).waitFor();
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('account-first-sync');
});

test('captures the sync status and the account actions', async ({ app, page, context }) => {
  const { t } = app;
  await app.launchAsGuest();
  await signIn(app, createUniqueEmail());
  await app.pressButton(t('settings.title'));
  await app.captureScreenshot('account-synced');
  await app.pressButton(t('common.back'));

  await context.setOffline(true);
  await app.pressButton(t('today.reflect'));
  await app.saveEntry('Festina lente.');
  await app.pressButton(t('settings.title'));
  await app.captureScreenshot('account-offline');
  await app.pressButton(t('account.delete.label'));
  await app.captureScreenshot('account-delete');
  await app.pressButton(t('common.delete'));
  await page.getByText(t('account.delete.offline')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('account-delete-offline');
  await app.pressButton(t('account.signOut.label'));
  await app.captureScreenshot('account-sign-out');
  await app.pressButton(t('account.signOut.confirm'));
  await page.getByText(t('account.guest.title')).waitFor();

  await context.setOffline(false);
  await submitSignIn(app, createUniqueEmail('tomas'));
  await page.getByText(t('account.conflict.otherEmail.title')).waitFor();
  await app.captureScreenshot('account-switch');
});
