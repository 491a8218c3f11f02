import { formatSectionReference } from '../../apps/mobile/src/i18n/formatSectionReference';
import type { PreviewApp } from './PreviewApp';

/** Matches the accessible name of a section, with or without a suffix such as the read marker's. */
export function buildSectionPattern(app: PreviewApp, sectionId: string): RegExp {
  return new RegExp(`^${formatSectionReference(app.t, sectionId)}(,|$)`);
}

export async function openBook(app: PreviewApp, bookId: number): Promise<void> {
  await app.openTab(app.t('common.tabs.Library'));
  await app.pressButton(new RegExp(`^${app.t('common.book', { book: bookId })},`));
}

export async function jumpToSection(app: PreviewApp, sectionId: string): Promise<void> {
  await app.pressButton(app.t('library.contents.title'));
  await app.pressButton(buildSectionPattern(app, sectionId));
  await app.waitForModalRemoval();
}
