import type { TFunction } from 'i18next';

/** Formats `sectionId` "2.1" as "Book 2, section 1". */
export function formatSectionReference(t: TFunction, sectionId: string): string {
  const [book, section] = sectionId.split('.');
  return t('common.sectionReference', { book, section });
}
