import { type ContentPackage, loadContent } from '@portico/content';

import { useLanguage } from '../i18n/useLanguage';

export function useContent(): ContentPackage {
  return loadContent(useLanguage());
}
