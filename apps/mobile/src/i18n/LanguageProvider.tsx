import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSettings } from '../hooks/useSettings';
import { createI18n } from './createI18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const [{ language }] = useSettings();
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
