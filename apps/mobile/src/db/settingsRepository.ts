import { type Language, SETTINGS_RECORD_ID, type SettingsData } from '@portico/core';

import { defineDeviceValue, getDeviceValue } from './deviceValueRepository';
import type { LocalStore } from './LocalStore';
import { getRecordData, saveRecord } from './recordRepository';

export const IS_ONBOARDED = defineDeviceValue('isOnboarded', false);

/** The language that applies while there is no settings record. Set from the device at launch. */
export const DEFAULT_LANGUAGE = defineDeviceValue<Language>('defaultLanguage', 'en');

export function getSettings(store: LocalStore): SettingsData {
  return (
    getRecordData(store, 'settings', SETTINGS_RECORD_ID) ?? {
      language: getDeviceValue(store, DEFAULT_LANGUAGE),
      morningTime: null,
      eveningTime: null,
    }
  );
}

export function updateSettings(store: LocalStore, changes: Partial<SettingsData>): void {
  saveRecord(store, 'settings', SETTINGS_RECORD_ID, { ...getSettings(store), ...changes });
}
