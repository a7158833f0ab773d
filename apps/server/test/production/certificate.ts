import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import selfsigned from 'selfsigned';
import { createTemporaryDirectory } from './temporary-directory.ts';

// The iPAddress tag of an X.509 GeneralName.
const IP_ADDRESS_TYPE = 7;

/** Creates a self-signed certificate for 127.0.0.1. */
export async function createCertificate() {
  const { cert, private: key } = await selfsigned.generate([{ name: 'commonName', value: 'test' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_TYPE, ip: '127.0.0.1' }] }],
  });
  const directory = await createTemporaryDirectory();
  const certPath = join(directory, 'cert.pem');
  const keyPath = join(directory, 'key.pem');
  await writeFile(certPath, cert);
  await writeFile(keyPath, key);
  return { certPath, keyPath, cert: Buffer.from(cert), key: Buffer.from(key) };
}
