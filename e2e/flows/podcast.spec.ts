import type { Page } from '@playwright/test';

import { getEpisode } from '../../apps/mobile/test/builders/episode';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const episode = getEpisode(1);

function readPositionSec(page: Page): Promise<number> {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
}

async function expectPlaybackToAdvance(page: Page): Promise<void> {
  const startSec = await readPositionSec(page);
  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(startSec + 1);
}

async function openFirstEpisode(app: PreviewApp): Promise<void> {
  await app.openTab('Library');
  await app.openTab('Podcast');
  await app.pressButton(/^Episode 1,/);
}

test.beforeEach(async ({ app }) => {
  await app.launchAsGuest();
  await openFirstEpisode(app);
});

test('audio from the server keeps playing across tabs', async ({ app, page }) => {
  const responsePromise = page.waitForResponse((response) =>
    response.url().endsWith(episode.audioUrl),
  );
  await app.pressButton('Play');
  expect((await responsePromise).status()).toBe(206);
  await app.pressButton('Back');

  for (const tabName of ['Today', 'Explore', 'Journal']) {
    await app.openTab(tabName);

    await expect(page.getByTestId('mini-player')).toContainText(episode.title);
    await expectPlaybackToAdvance(page);
  }
});

test('the scrubber seeks the stream', async ({ app, page }) => {
  await app.pressButton('Play');
  await expectPlaybackToAdvance(page);

  await page.getByTestId('scrubber').click();

  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(episode.durationSec * 0.45);
  await expectPlaybackToAdvance(page);
  expect(await readPositionSec(page)).toBeLessThan(episode.durationSec * 0.7);
});

test('a download plays offline after a restart', async ({ app, page, context }) => {
  await app.pressButton('Download');
  await app.getControl('button', 'Remove download').waitFor();
  await app.launchApp();
  await context.setOffline(true);

  await openFirstEpisode(app);
  await app.pressButton('Play');

  await expect(page.locator('audio')).toHaveAttribute('src', /^blob:/);
  await expectPlaybackToAdvance(page);
});
