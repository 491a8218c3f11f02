import { expect, test as baseTest } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';
import { createUniqueEmail, signIn } from '../support/signIn';

const test = baseTest.extend<{ secondApp: PreviewApp }>({
  secondApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new PreviewApp(await context.newPage()));
    await context.close();
  },
});

async function writeEntries(app: PreviewApp, bodies: string[]): Promise<void> {
  await app.openTab('Journal');
  for (const body of bodies) {
    await app.getControl('button', 'New entry').first().click();
    await app.saveEntry(body);
  }
}

test('acceptance: the 3 entries of a guest who signs in appear on a second device', async ({
  app,
  secondApp,
}) => {
  const email = createUniqueEmail();
  const bodies = ['Begin with what is mine.', 'The delay was not an injury.', 'I listened first.'];
  await app.launchAsGuest();
  await writeEntries(app, bodies);
  await signIn(app, email);

  await secondApp.launchAsGuest();
  await signIn(secondApp, email);
  await secondApp.openTab('Journal');

  for (const body of bodies) {
    await expect(secondApp.page.getByText(body)).toBeVisible();
  }
});

test('deleting the account leaves a second device as a guest with its entries', async ({
  app,
  secondApp,
}) => {
  const email = createUniqueEmail();
  await secondApp.launchAsGuest();
  await writeEntries(secondApp, ['Kept on this phone.']);
  await signIn(secondApp, email);
  await app.launchAsGuest();
  await signIn(app, email);

  for (const label of ['Settings', 'Delete account and data', 'Delete']) {
    await app.pressButton(label);
  }
  await expect(app.getControl('heading', 'Welcome to Portico')).toBeVisible();
  await secondApp.launchApp();

  await expect(secondApp.page.getByText('You’ve been signed out')).toBeVisible();
  await secondApp.openTab('Journal');
  await expect(secondApp.page.getByText('Kept on this phone.')).toBeVisible();
});
