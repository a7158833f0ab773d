import { expect } from 'vitest';
import { test } from '../../../../server/test/attendance-fixture';
import { createSession } from '../../../../server/test/factories/attendance-factories';
import { queueCheckIn } from '../../../test/queue-check-in';
import { loseResponse, startTestPhone } from '../../../test/test-phone';
import { findCheckIn } from './check-in-repository';

const getStatus = async (phone, id) => (await findCheckIn(phone.scope.database, id)).status;

test.for([
  ['408', () => Response.json({ code: 'request_timeout', message: '' }, { status: 408 })],
  ['429', () => Response.json({ code: 'rate_limited', message: '' }, { status: 429 })],
  ['503', () => Response.json({ code: 'service_unavailable', message: '' }, { status: 503 })],
  ['a captive portal’s 200', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['a proxy’s 404', () => new Response('Not Found', { status: 404 })],
  ['a proxy’s 413', () => new Response('Too Large', { status: 413 })],
])('retries by itself after %s', async ([, createResponse], { campus, student, session }) => {
  const phone = await startTestPhone(campus, student);
  phone.interceptRequest = createResponse;
  const id = await queueCheckIn(phone, session);
  expect(await getStatus(phone, id)).toBe('pending_upload');

  phone.interceptRequest = (sendRequest) => sendRequest();

  await expect.poll(() => getStatus(phone, id), { timeout: 20_000 }).toBe('accepted');
});

test('is accepted when the retry follows a lost 201', async ({ campus, student, session }) => {
  const phone = await startTestPhone(campus, student);
  phone.interceptRequest = loseResponse;
  const id = await queueCheckIn(phone, session);

  phone.interceptRequest = (sendRequest) => sendRequest();
  await phone.scope.sync.uploadNow();

  expect(await getStatus(phone, id)).toBe('accepted');
});

test('a refused check-in keeps its reason and does not block a later one', async ({
  campus,
  student,
  session,
}) => {
  const phone = await startTestPhone(campus, student);
  phone.device.setConditions({ isOnline: false });
  const refusedId = await queueCheckIn(phone, await createSession(campus, { startTime: '09:00' }));
  const laterId = await queueCheckIn(phone, session);

  phone.device.setConditions({ isOnline: true });
  await phone.scope.sync.uploadNow();

  expect(await findCheckIn(phone.scope.database, refusedId)).toMatchObject({
    status: 'refused',
    errorCode: 'outside_window',
  });
  expect(await getStatus(phone, laterId)).toBe('accepted');
});

test('keeps an uploaded photo only as its cached thumbnail', async ({ campus, student, session }) => {
  const phone = await startTestPhone(campus, student);

  await queueCheckIn(phone, session);

  expect(phone.device.listFilePaths()).toEqual([expect.stringMatching(/-thumbnail\.jpg$/)]);
});

test('reports an accepted and a refused check-in to analytics', async ({
  campus,
  student,
  administrator,
  session,
}) => {
  const phone = await startTestPhone(campus, student);

  await queueCheckIn(phone, session);
  await queueCheckIn(phone, session);

  const getUsage = async () => (await campus.request(administrator, 'GET', '/admin/analytics')).body.items;
  await expect
    .poll(getUsage, { timeout: 10_000 })
    .toMatchObject([{ submittedCheckInCount: 1, rejectedCheckInCount: 1 }]);
});
