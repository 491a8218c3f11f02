import { LANGUAGES } from '@portico/core';
import type { ReactElement } from 'react';

import { RadioList } from '../../../components/RadioList';
import { useSettings } from '../../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../../i18n/useLanguage';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function LanguageOptions(): ReactElement {
  const [settings, updateSettings] = useSettings();
  return (
    <RadioList
      options={LANGUAGE_OPTIONS}
      value={settings.language}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
