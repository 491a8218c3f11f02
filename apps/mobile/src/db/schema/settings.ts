import type { Language } from '@portico/core';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const settings = sqliteTable('settings', {
  ...recordColumns,
  language: text('language').$type<Language>().notNull(),
  morningTime: text('morning_time'),
  eveningTime: text('evening_time'),
});

/** State that is neither synced nor backed up. */
export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  valueJson: text('value_json').notNull(),
});
