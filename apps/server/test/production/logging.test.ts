import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createCheckInForm } from '../factories/attendance-factories.ts';
import { createUser, TEST_PASSWORD } from '../factories/user-factories.ts';
import { createOpenSession } from './check-in-burst.ts';
import { createDeployment } from './deployment.ts';
import { signUp } from './sign-up.ts';
import { waitUntil } from './wait-until.ts';

async function stopAndReadLog(instance) {
  await instance.stop('SIGTERM');
  return JSON.stringify(instance.getLogEntries());
}

test('logs no password, token or e-mail code, even from a query string', async () => {
  const { smtpServer, startInstance } = await createDeployment();
  const instance = await startInstance();
  const { accessToken, refreshToken } = await signUp(instance, 'siti@campus.example');
  const mail = await waitUntil(() => smtpServer.mails[0]);
  const [, code] = /\r\n\r\n.*?\b(\d{6})\b/s.exec(mail.source);
  const secrets = { password: TEST_PASSWORD, accessToken, refreshToken, code };

  for (const path of ['/auth/sign-in', '/auth/refresh', '/me/verify-email', '/unknown']) {
    await instance.request({ accessToken }, 'POST', `${path}?${new URLSearchParams(secrets)}`, secrets);
  }

  const log = await stopAndReadLog(instance);
  expect(log).toContain('/me/verify-email');
  for (const secret of Object.values(secrets)) expect(log).not.toContain(secret);
});

test('logs no coordinates when PostgreSQL rejects a check-in', async () => {
  const deployment = await createDeployment();
  const instance = await deployment.startInstance();
  const student = await createUser(deployment);
  const form = await createCheckInForm(deployment, student, await createOpenSession(deployment));
  const { lat, lng } = JSON.parse(form.get('checkIn'));
  await sql`alter table check_ins add constraint reject_all check (false)`.execute(deployment.database);

  await instance.request(student, 'POST', '/checkins', form);

  const log = await stopAndReadLog(instance);
  expect(log).toContain('reject_all');
  expect(log).not.toContain(String(lat));
  expect(log).not.toContain(String(lng));
});
