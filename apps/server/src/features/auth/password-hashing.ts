import { hash, verify } from '@node-rs/argon2';
import { createThreadPoolLimit } from '../../thread-pool-limit.ts';

const limitConcurrency = createThreadPoolLimit();

/** Hashes with the library's defaults: Argon2id, 19 MiB and 2 iterations, as OWASP recommends. */
export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password.normalize('NFKC')));
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
