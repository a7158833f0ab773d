import { expect, test } from 'vitest';
import { createCertificate } from '../../test/production/certificate.ts';
import { readTlsCredentials } from './tls-credentials.ts';

test.for(['TLS_CERT_FILE', 'TLS_KEY_FILE'])('names %s when it is unreadable', async (variableName) => {
  const { certPath, keyPath } = await createCertificate();
  const variables = { TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath, [variableName]: 'missing.pem' };

  await expect(readTlsCredentials(variables)).rejects.toThrow(`Cannot read ${variableName}`);
});

test('refuses the key of another certificate', async () => {
  const { certPath } = await createCertificate();
  const { keyPath } = await createCertificate();

  await expect(readTlsCredentials({ TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath })).rejects.toThrow(
    'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its private key',
  );
});
