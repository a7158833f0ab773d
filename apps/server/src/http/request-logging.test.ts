import { expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../test/factories/user-factories.ts';
import { startPartialUpload } from '../../test/faults/partial-upload.ts';
import { waitUntil } from '../../test/production/wait-until.ts';
import { startTestCampus } from '../../test/test-campus.ts';
import { createLogger } from '../create-logger.ts';

async function startLoggingCampus() {
  const entries = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  const campus = await startTestCampus({ contextOverrides: { logger } });
  onTestFinished(campus.stop);

  async function waitForRequestEntries() {
    await waitUntil(() => entries.some(({ requestId }) => requestId));
    return entries.filter(({ requestId }) => requestId);
  }
  return { ...campus, waitForRequestEntries };
}

test('logs one line for a request, with the id of its X-Request-Id header', async () => {
  const campus = await startLoggingCampus();
  const student = await createUser(campus);

  const { headers } = await campus.request(student, 'GET', '/checkins?mine');

  expect(await campus.waitForRequestEntries()).toMatchObject([
    {
      requestId: headers.get('x-request-id'),
      method: 'GET',
      route: '/checkins',
      userId: student.id,
      statusCode: 200,
      durationMs: expect.any(Number),
    },
  ]);
});

test('logs a request whose connection closes before the response', async () => {
  const campus = await startLoggingCampus();
  await startPartialUpload(campus, campus.url);

  campus.server.server.closeAllConnections();

  expect(await campus.waitForRequestEntries()).toMatchObject([
    { msg: 'request aborted', route: '/checkins' },
  ]);
});
