import { expect, test } from 'vitest';
import { readStoredCheckIns, runCheckInBurst } from '../production/check-in-burst.ts';
import { createDeployment } from '../production/deployment.ts';
import { waitForLogEntry } from '../production/wait-until.ts';
import { startPartialUpload } from './partial-upload.ts';

test(
  'stores one check-in and photo for each student when the server is killed three times',
  { timeout: 120_000 },
  async () => {
    const deployment = await createDeployment();
    let instance = await deployment.startInstance();
    const crash = {
      begin: () => instance.stop('SIGKILL'),
      async end() {
        instance = await deployment.startInstance();
      },
    };

    const burst = await runCheckInBurst(
      { ...deployment, request: (...args) => instance.request(...args) },
      { studentCount: 100, faults: { 20: crash, 45: crash, 70: crash } },
    );

    expect(burst.failureStatuses).toEqual(['network_error']);
    expect(await readStoredCheckIns(deployment)).toEqual(burst.acknowledgedCheckIns);
  },
);

test('completes a running upload after SIGTERM, then exits with status 0', async () => {
  const deployment = await createDeployment();
  const instance = await deployment.startInstance();
  const upload = await startPartialUpload(deployment, instance.url);

  const exitCodePromise = instance.stop('SIGTERM');
  await waitForLogEntry(instance, 'shutdown started');
  const { status, body } = await upload.completeUpload();

  expect({ status, exitCode: await exitCodePromise }).toEqual({ status: 201, exitCode: 0 });
  expect(await readStoredCheckIns(deployment)).toMatchObject([
    { id: body.id, photoHash: expect.any(String) },
  ]);
});

test('exits with status 0 after SIGTERM although an upload has stalled', async () => {
  const deployment = await createDeployment();
  const instance = await deployment.startInstance();
  await startPartialUpload(deployment, instance.url);

  const exitCode = await instance.stop('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await readStoredCheckIns(deployment)).toEqual([]);
});
