import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import type { ProductionVariables } from '../configuration.ts';
import { throwOperatorError } from '../operator-error.ts';

export interface TlsCredentials {
  cert: Buffer;
  key: Buffer;
}

function readPemFile(variableName: string, path: string): Promise<Buffer> {
  return readFile(path).catch((error: unknown) => throwOperatorError(`Cannot read ${variableName}`, error));
}

/** Resolves to undefined when the variables are unset, because a proxy terminates TLS. */
export async function readTlsCredentials({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: ProductionVariables): Promise<TlsCredentials | undefined> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  const credentials = {
    cert: await readPemFile('TLS_CERT_FILE', TLS_CERT_FILE),
    key: await readPemFile('TLS_KEY_FILE', TLS_KEY_FILE),
  };
  try {
    createSecureContext(credentials);
  } catch (error) {
    throwOperatorError('TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its private key', error);
  }
  return credentials;
}
