import { eq, sql } from 'drizzle-orm';

import { cacheStatements } from './database';
import type { LocalStore } from './LocalStore';
import { deviceValues } from './schema/settings';

/** Describes one JSON value that stays on the device. `key` is also its change topic. */
export interface DeviceValue<Value> {
  key: `device:${string}`;
  defaultValue: Value;
}

export function defineDeviceValue<Value>(name: string, defaultValue: Value): DeviceValue<Value> {
  return { key: `device:${name}`, defaultValue };
}

const getStatements = cacheStatements((database) => ({
  selectValue: database
    .select()
    .from(deviceValues)
    .where(eq(deviceValues.key, sql.placeholder('key')))
    .prepare(),
  upsertValue: database
    .insert(deviceValues)
    .values({ key: sql.placeholder('key'), valueJson: sql.placeholder('valueJson') })
    .onConflictDoUpdate({ target: deviceValues.key, set: { valueJson: sql`excluded.value_json` } })
    .prepare(),
}));

export function getDeviceValue<Value>(
  store: LocalStore,
  { key, defaultValue }: DeviceValue<Value>,
): Value {
  const row = getStatements(store.database).selectValue.get({ key });
  return row ? (JSON.parse(row.valueJson) as Value) : defaultValue;
}

export function setDeviceValue<Value>(
  store: LocalStore,
  { key }: DeviceValue<Value>,
  value: NoInfer<Value>,
): void {
  store.runTransaction([key], () => {
    getStatements(store.database).upsertValue.run({ key, valueJson: JSON.stringify(value) });
  });
}
