import { expect, test } from '../support/fixtures';

test.use({ hasTouch: true });

test('a swipe removes a saved quote', async ({ app, page, context }) => {
  await app.launchAsGuest();
  await app.pressButton('Save');
  await app.openTab('Explore');
  await app.pressButton('Saved, 1 quote');
  await app.getControl('button', /^Remove/).waitFor();

  // Playwright's touchscreen only taps, so the swipe is sent through the DevTools protocol.
  const session = await context.newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 320, y: 130 }],
  });
  for (let x = 300; x >= 60; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: 130 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText('Keep the lines that stay with you')).toBeVisible();
});
