import { expect, test } from '../support/fixtures';

test('a late check-in restores the streak after a restart', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-06T09:00');
  await app.launchAsGuest();
  await app.pressButton('Add a habit');
  await app.enterText('Name', 'Walk');
  await app.pressButton('Save');
  await app.getControl('checkbox', 'Walk').click();
  await expect(app.getControl('checkbox', 'Walk')).toBeChecked();

  await page.clock.setSystemTime('2027-01-08T09:00');
  await app.launchApp();
  await app.pressButton('All habits');
  await expect(app.getControl('button', 'Walk, Every day, No streak yet')).toBeVisible();
  await app.getControl('checkbox', 'Walk, Thursday, January 7, Missed').click();

  await expect(app.getControl('button', 'Walk, Every day, 2-day streak')).toBeVisible();
});
