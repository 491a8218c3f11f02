import { test } from '../support/fixtures';

test('captures onboarding', async ({ app }) => {
  const { t } = app;
  await app.launchApp();
  await app.captureScreenshot('onboarding-language');
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('onboarding-reminders');
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('onboarding-permission');
  await app.pressButton(t('common.notNow'));
  await app.captureScreenshot('onboarding-account');
});

test('captures Today and the journal editor', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.captureScreenshot('today-first-run');
  await app.pressButton(t('today.reflect'));
  await app.captureScreenshot('editor-quote');
  await app.saveEntry('Festina lente.');
  await app.pressButton(t('today.reflect'));
  await app.pressButton(t('journal.editor.deleteEntry'));
  await app.captureScreenshot('editor-delete');
  await app.pressButton(t('common.delete'));
  await app.pressButton(new RegExp(`^${t('journal.types.evening')}`));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('editor-error');
});

test('captures Settings', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.pressButton(t('settings.title'));
  await app.captureScreenshot('settings');
  await app.pressButton(new RegExp(`^${t('settings.theme')}`));
  await app.captureScreenshot('settings-theme');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('settings.about.title'));
  await app.captureScreenshot('settings-about');
});
