import { expect } from 'vitest';
import { test } from '../campus-fixture.ts';
import { readStoredCheckIns, runCheckInBurst } from '../production/check-in-burst.ts';

test('returns 503 while the photo store is full, and stores every retried check-in', async ({ campus }) => {
  const fullStore = {
    begin: () => campus.photoStore.setFull(true),
    end: () => campus.photoStore.setFull(false),
  };

  const burst = await runCheckInBurst(campus, { studentCount: 30, faults: { 10: fullStore } });

  expect(burst.failureStatuses).toEqual([503]);
  expect(await readStoredCheckIns(campus)).toEqual(burst.acknowledgedCheckIns);
});
