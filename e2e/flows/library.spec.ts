import { buildSectionPattern, jumpToSection, openBook } from '../support/bookReader';
import { expect, test } from '../support/fixtures';
import { grantPremium } from '../support/grantPremium';
import type { PreviewApp } from '../support/PreviewApp';

const SECTION_HEADER_HEIGHT = 44;

/** Returns the distance from the top of the list to the heading of `sectionId`. */
async function measureSectionOffset(app: PreviewApp, sectionId: string): Promise<number> {
  const list = app.page.getByTestId('book-reader').filter({ visible: true }).last();
  const heading = app.getControl('heading', buildSectionPattern(app, sectionId));
  const listTop = await list.evaluate((element) => element.getBoundingClientRect().top);
  return (await heading.evaluate((element) => element.getBoundingClientRect().top)) - listTop;
}

async function expectSectionAtTop(app: PreviewApp, sectionId: string): Promise<void> {
  await expect(async () => {
    const offset = await measureSectionOffset(app, sectionId);
    expect(offset, `offset of ${sectionId}`).toBeGreaterThanOrEqual(0);
    expect(offset, `offset of ${sectionId}`).toBeLessThan(SECTION_HEADER_HEIGHT);
  }).toPass({ timeout: 15_000 });
}

async function scrollToSection(app: PreviewApp, sectionId: string): Promise<void> {
  await app.page.getByTestId('book-reader').hover();
  const offset = await measureSectionOffset(app, sectionId);
  await app.page.mouse.wheel(0, offset - SECTION_HEADER_HEIGHT / 4);
  await expectSectionAtTop(app, sectionId);
}

test('resumes after a restart at the section that was scrolled to', async ({ app }) => {
  await app.launchAsGuest();
  await openBook(app, 2);
  await jumpToSection(app, '2.10');
  await expectSectionAtTop(app, '2.10');
  await scrollToSection(app, '2.11');
  await expect(app.getControl('heading', 'Book 2, section 11, Your place')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Today');

  await app.launchApp();
  await app.pressButton(/^Book 2, .*Section 11 of 17/);

  await expectSectionAtTop(app, '2.11');
});

test('stays at section 2.11 at every text size', async ({ app }) => {
  await app.launchAsGuest();
  await openBook(app, 2);
  await jumpToSection(app, '2.11');

  for (const sizeName of ['Largest', 'Small', 'Extra large', 'Large', 'Standard']) {
    await app.pressButton('Text size');
    await app.getControl('radio', sizeName).click();
    await app.pressButton('Close');
    await app.waitForModalRemoval();
    await expectSectionAtTop(app, '2.11');
  }
});

test('jumps to sections of very different lengths', async ({ app }) => {
  await app.launchAsGuest();
  await openBook(app, 1);

  for (const sectionId of ['1.17', '1.2', '1.16', '1.1', '1.13', '1.5']) {
    await jumpToSection(app, sectionId);
    await expectSectionAtTop(app, sectionId);
  }
});

test('scrolls up from a jump by the exact distance, past the longest section', async ({ app }) => {
  await app.launchAsGuest();
  await openBook(app, 1);
  await jumpToSection(app, '1.17');
  await expectSectionAtTop(app, '1.17');

  await scrollToSection(app, '1.15');

  await expect(app.getControl('heading', 'Book 1, section 15, Your place')).toBeInViewport();
});

test('resumes at the last of the 75 sections of Book 7', async ({ app }) => {
  await grantPremium(app.page);
  await app.launchAsGuest();
  await openBook(app, 7);
  await jumpToSection(app, '7.75');
  await app.pressButton('Back');

  await app.pressButton(/^Book 7, .*Section 75 of 75/);

  await expectSectionAtTop(app, '7.75');
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`keeps its position under a second reader with reducedMotion ${reducedMotion}`, async ({
    app,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.launchAsGuest();
    await openBook(app, 2);
    await jumpToSection(app, '2.11');

    await app.pressButton('Glossary');
    await app.enterText('Search the glossary', 'Fronto rhetoric');
    await app.pressButton('Book 1, section 11');
    await expectSectionAtTop(app, '1.11');
    await app.pressButton('Back');
    await app.page.getByTestId('highlighted-section').waitFor({ state: 'detached' });
    await app.pressButton('Back');

    await expectSectionAtTop(app, '2.11');
  });
}
