import type { LocalDatabase } from './local-schema';

/** A JSON value in the user's local database. It is not synchronized. */
export interface LocalSetting<Value> {
  key: string;
  defaultValue: Value;
}

export async function readSetting<Value>(
  database: LocalDatabase,
  setting: LocalSetting<Value>,
): Promise<Value> {
  const row = await database
    .selectFrom('settings')
    .select('json')
    .where('key', '=', setting.key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.json) as Value) : setting.defaultValue;
}

export async function writeSetting<Value>(
  database: LocalDatabase,
  setting: LocalSetting<Value>,
  value: Value,
): Promise<void> {
  await database
    .replaceInto('settings')
    .values({ key: setting.key, json: JSON.stringify(value) })
    .execute();
}
