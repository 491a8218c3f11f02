import { openBook } from '../support/bookReader';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchAsGuest();
  await openBook(app, 5);
  // Hovering waits until the sheet has stopped moving.
  await app.getControl('radio', /^Yearly/).hover();
});

test('acceptance: a purchase opens Book 5, and Book 12 is unlocked after a restart', async ({
  app,
  page,
}) => {
  await app.pressButton('Buy');
  await expect(app.getControl('heading', 'Book 5')).toBeVisible();
  await expect(page.getByTestId('book-reader')).toBeVisible();
  await expect(page.getByTestId('paywall')).toBeHidden();

  await app.launchApp();
  await openBook(app, 12);

  await expect(app.getControl('heading', 'Book 12')).toBeVisible();
  await expect(page.getByTestId('book-reader')).toBeVisible();
});

test('closes the paywall on a downward drag', async ({ app, page }) => {
  await app.getControl('heading', 'Portico Premium').hover();

  await page.mouse.down();
  await page.mouse.move(180, 830, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByTestId('paywall')).toBeHidden();
});

test('closes the paywall on a backdrop tap', async ({ page }) => {
  await page.mouse.click(180, 120);

  await expect(page.getByTestId('paywall')).toBeHidden();
});

test('reopens the paywall after Close', async ({ app, page }) => {
  await app.pressButton('Close');
  await expect(page.getByTestId('paywall')).toBeHidden();

  await openBook(app, 6);

  await expect(app.getControl('button', 'Buy')).toBeInViewport();
});

test.describe('on a 320x568 viewport', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolls the paywall to its last line', async ({ app, page }) => {
    const terms = page.getByText(app.t('subscription.terms'));
    await expect(terms).not.toBeInViewport({ ratio: 1 });

    await page.mouse.wheel(0, 600);

    await expect(terms).toBeInViewport({ ratio: 1 });
  });
});
