import type { SettingsData } from '@portico/core';

import { DEFAULT_LANGUAGE, getSettings, updateSettings } from '../db/settingsRepository';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useSettings(): [SettingsData, (changes: Partial<SettingsData>) => void] {
  const settings = useStoreQuery({
    queryKey: ['settings'],
    topics: ['settings', DEFAULT_LANGUAGE.key],
    readData: getSettings,
  });
  return [settings, useStoreMutation(updateSettings).mutate];
}
