import type { TFunction } from 'i18next';

import { formatSectionReference } from '../../i18n/formatSectionReference';

/** Returns the accessible name of a section, such as "Book 2, section 11, Your place". */
export function formatSectionLabel(
  t: TFunction,
  sectionId: string,
  hasReadMarker: boolean,
): string {
  const reference = formatSectionReference(t, sectionId);
  return hasReadMarker ? `${reference}, ${t('library.reader.marker')}` : reference;
}
