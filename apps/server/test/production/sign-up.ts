import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { TEST_PASSWORD } from '../factories/user-factories.ts';
import { waitUntil } from './wait-until.ts';

/** Signs up through `server`, a deployment or one of its instances, which enqueues a verification mail. */
export async function signUp(server, email) {
  const input = {
    email,
    password: TEST_PASSWORD,
    fullName: 'Siti Nurhaliza',
    studentNumber: email.split('@')[0],
  };
  const { status, body } = await server.request(null, 'POST', '/auth/sign-up', input);
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}

async function isJobQueueEmpty(database) {
  const { rows } = await sql`select id from pgboss.job where state < 'completed'`.execute(database);
  return rows.length === 0;
}

/** Waits until no job is pending, so that no mail can follow, and returns the sorted recipients of all mails. */
export async function waitForRecipients({ database, smtpServer }) {
  await waitUntil(() => isJobQueueEmpty(database));
  return smtpServer.mails.flatMap(({ recipients }) => recipients).sort();
}
