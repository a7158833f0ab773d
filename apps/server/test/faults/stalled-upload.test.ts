import { expect, onTestFinished, test } from 'vitest';
import { readStoredCheckIns, runCheckInBurst } from '../production/check-in-burst.ts';
import { startTestCampus } from '../test-campus.ts';
import { startPartialUpload } from './partial-upload.ts';

async function startCampus(httpOptions) {
  const campus = await startTestCampus({ httpOptions });
  onTestFinished(campus.stop);
  return campus;
}

test('closes the connection and ends the handler of a stalled upload', async () => {
  const handlerError = Promise.withResolvers();
  const campus = await startCampus({
    idleTimeoutMs: 2000,
    async registerPlugins(server) {
      server.addHook('onError', async (_request, _reply, error) => handlerError.resolve(error));
    },
  });

  const upload = await startPartialUpload(campus, campus.url);

  expect(await upload.waitForError()).toMatchObject({ code: 'ECONNRESET' });
  expect(await handlerError.promise).toMatchObject({ code: 'invalid_request' });
  expect(await readStoredCheckIns(campus)).toEqual([]);
  expect(campus.photoStore.listKeys()).toEqual([]);
});

test('accepts the retry of an upload that is still stalled', async () => {
  const campus = await startCampus();
  const upload = await startPartialUpload(campus, campus.url);

  const { body } = await upload.retryUpload();

  expect(await readStoredCheckIns(campus)).toMatchObject([{ id: body.id, photoHash: expect.any(String) }]);
});

test('serves other students while more uploads are stalled than the pool has connections', async () => {
  const campus = await startCampus();
  for (let index = 0; index < 12; index++) await startPartialUpload(campus, campus.url);

  const burst = await runCheckInBurst(campus, { studentCount: 10 });

  expect(burst.failureStatuses).toEqual([]);
  expect(await readStoredCheckIns(campus)).toEqual(burst.acknowledgedCheckIns);
});
