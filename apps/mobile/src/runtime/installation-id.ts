import type { DeviceServices } from '../device/device-services';
import { readSecureValue, writeSecureValue, type SecureValue } from './secure-values';

const INSTALLATION_ID: SecureValue<string | null> = { key: 'installationId', defaultValue: null };

/** Returns the id that all accounts on this phone share, creating it on first use. */
export async function ensureInstallationId({ secureStore, system }: DeviceServices): Promise<string> {
  const storedId = await readSecureValue(secureStore, INSTALLATION_ID);
  if (storedId) return storedId;
  const installationId = system.createUuid();
  await writeSecureValue(secureStore, INSTALLATION_ID, installationId);
  return installationId;
}
