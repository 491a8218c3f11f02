import { toCalendarDate } from '@portico/core';

import { buildSampleHabits } from '../../apps/api/dev/sampleData/habits';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { API_URL } from '../support/servers';
import { createUniqueEmail, signIn } from '../support/signIn';

/** Signs in to a new account, pushes months of habit history to it and restarts to pull it. */
async function loadSampleHabits(app: PreviewApp): Promise<void> {
  const verifyResponse = app.page.waitForResponse('**/auth/email/verify');
  await signIn(app, createUniqueEmail());
  const { accessToken } = (await (await verifyResponse).json()) as { accessToken: string };
  const pushResponse = await app.page.request.post(`${API_URL}/sync`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    data: { deviceId: 'screenshots', records: buildSampleHabits(toCalendarDate(Date.now())) },
  });
  await expect(pushResponse).toBeOK();
  await app.launchApp();
  // The pulled check-ins raise the citadel level, which opens a dialog.
  await app.pressButton(app.t('common.continue'));
}

test('captures the empty habit list and the editor', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await app.getControl('button', t('habits.allHabits')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('habits-today-empty');
  await app.pressButton(t('habits.allHabits'));
  await app.captureScreenshot('habits-empty');
  await app.pressButton(t('habits.starters.voluntaryDiscomfort.name'));
  await app.getControl('switch', t('habits.editor.reminder')).click();
  await app.getControl('switch', t('habits.editor.followUp')).click();
  await app.captureScreenshot('habits-editor');
  await app.enterText(t('habits.editor.name'), '');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('habits-editor-error');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('habits-editor-discard');
});

test('captures habits with history', async ({ app }) => {
  const { t } = app;
  await app.launchAsGuest();
  await loadSampleHabits(app);
  await app.getControl('checkbox', 'Read one passage').click();
  await app.getControl('button', t('habits.allHabits')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('habits-today');
  await app.pressButton(t('habits.allHabits'));
  await app.captureScreenshot('habits');
  await app.pressButton(/^Evening review,/);
  await app.captureScreenshot('habits-detail');
  await app.pressButton(t('common.calendar.previousMonth'));
  await app.pressButton(t('habits.detail.pause'));
  await app.captureScreenshot('habits-detail-paused');
  await app.pressButton(t('habits.detail.delete'));
  await app.captureScreenshot('habits-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));
  await app.page.getByRole('button', { name: /^Read one passage,/ }).hover();
  await app.page.mouse.wheel(0, 5000);
  await app.captureScreenshot('habits-paused');
  await app.pressButton(t('common.back'));
  await app.openTab(t('common.tabs.Journal'));
  await app.pressButton(t('review.title'));
  await app.pressButton(t('review.previousWeek'));
  await app.page.getByLabel(/^Read one passage,/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('habits-weekly-review');
});
