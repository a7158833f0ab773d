import type { SecureStore } from '../device/storage-services';

/** A JSON value in the phone's secure store. */
export interface SecureValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readSecureValue<Value>(
  store: SecureStore,
  { key, defaultValue }: SecureValue<Value>,
): Promise<Value> {
  const json = await store.getItem(key);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function writeSecureValue<Value>(
  store: SecureStore,
  { key }: SecureValue<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
