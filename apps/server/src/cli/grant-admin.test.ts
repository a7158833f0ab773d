import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { getDatabaseUrl } from '../../dev/local-databases.ts';
import { test } from '../../test/campus-fixture.ts';
import { createUser } from '../../test/factories/user-factories.ts';

function runGrantAdmin(databaseUrl, email) {
  const scriptPath = join(import.meta.dirname, 'grant-admin.ts');
  return promisify(execFile)(process.execPath, [scriptPath, email], { env: { DATABASE_URL: databaseUrl } });
}

test('makes the account an administrator', async ({ campus }) => {
  const user = await createUser(campus, { email: 'siti@campus.example' });

  await runGrantAdmin(campus.databaseUrl, 'Siti@Campus.example');

  expect((await campus.request(user, 'GET', '/me')).body.isAdmin).toBe(true);
});

test('prints the name, student number and verification state', async ({ campus }) => {
  const user = await createUser(campus, { fullName: 'Siti', studentNumber: '007', isEmailVerified: false });

  const { stdout } = await runGrantAdmin(campus.databaseUrl, user.email);

  expect(stdout).toBe('Granted administrator to "Siti", student number 007, e-mail not verified.\n');
});

test('fails for an unknown e-mail', async ({ campus }) => {
  await expect(runGrantAdmin(campus.databaseUrl, 'nobody@campus.example')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the e-mail nobody@campus.example'),
  });
});

test('fails with one line that names DATABASE_URL when the database is unreachable', async () => {
  await expect(
    runGrantAdmin(getDatabaseUrl('campus_test_absent'), 'siti@campus.example'),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/),
  });
});
