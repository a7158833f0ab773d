import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** Creates a self-signed certificate for 127.0.0.1. */
export async function createCertificate() {
  const directory = await createTemporaryDirectory();
  const certPath = join(directory, 'cert.pem');
  const keyPath = join(directory, 'key.pem');
  const options = '-x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  await promisify(execFile)('openssl', ['req', ...options.split(' '), '-out', certPath, '-keyout', keyPath]);
  return { certPath, keyPath, cert: await readFile(certPath), key: await readFile(keyPath) };
}
