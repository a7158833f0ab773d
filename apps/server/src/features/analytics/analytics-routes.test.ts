import { expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';

const sendEvent = (campus, event) => campus.request(null, 'POST', '/analytics/events', event);

test('adds events to the total of their campus date', async ({ campus, administrator }) => {
  await sendEvent(campus, { name: 'checkin_submitted' });
  await sendEvent(campus, { name: 'checkin_rejected', reason: 'outside_area' });
  await sendEvent(campus, { name: 'run_finished', distanceM: 1000 });
  await sendEvent(campus, { name: 'run_finished', distanceM: 2500 });

  expect((await campus.request(administrator, 'GET', '/admin/analytics')).body.items).toEqual([
    {
      date: '2027-01-11',
      submittedCheckInCount: 1,
      rejectedCheckInCount: 1,
      finishedRunCount: 2,
      runDistanceM: 3500,
      reachedTargetCount: 0,
    },
  ]);
});

test('refuses free text as a reason', async ({ campus }) => {
  expect((await sendEvent(campus, { name: 'checkin_rejected', reason: 'Siti at -6.9, 107.6' })).status).toBe(
    400,
  );
});
