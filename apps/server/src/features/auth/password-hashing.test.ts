import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { hashPassword, verifyPassword } from './password-hashing.ts';

test('a file operation does not wait for a burst of 40 hashes', async () => {
  let completedHashCount = 0;
  const hashes = Array.from({ length: 40 }, () => hashPassword('password').then(() => completedHashCount++));
  await setImmediate();

  await stat(import.meta.filename);

  expect(completedHashCount).toBeLessThan(20);
  await Promise.all(hashes);
});

test('accepts a password typed in another Unicode normalization form', async () => {
  expect(await verifyPassword('cafe\u0301-password', await hashPassword('caf\u00e9-password'))).toBe(true);
});
