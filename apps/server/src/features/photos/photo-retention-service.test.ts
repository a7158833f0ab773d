import { DAY_MS } from '@campus/domain';
import { expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';
import { createCheckIn } from '../../../test/factories/attendance-factories.ts';
import { runCheckInBurst } from '../../../test/production/check-in-burst.ts';
import { deleteExpiredPhotos } from './photo-retention-service.ts';

test.for([
  { photoRetentionDays: 30, ageDays: 29, expectedCount: 2 },
  { photoRetentionDays: 30, ageDays: 31, expectedCount: 0 },
  { photoRetentionDays: null, ageDays: 3650, expectedCount: 2 },
])(
  'with photoRetentionDays $photoRetentionDays, keeps $expectedCount of photo and thumbnail after $ageDays days',
  async ({ photoRetentionDays, ageDays, expectedCount }, { campus, student, session }) => {
    const { id } = await createCheckIn(campus, student, session);
    await campus.request(student, 'GET', `/checkins/${id}/thumbnail`);
    campus.clock.advanceTime(ageDays * DAY_MS);

    await deleteExpiredPhotos({ ...campus.context, photoRetentionDays });

    expect(campus.photoStore.listKeys()).toHaveLength(expectedCount);
  },
);

test('keeps the check-in of an expired photo', async ({ campus, student, session }) => {
  const checkIn = await createCheckIn(campus, student, session);
  campus.clock.advanceTime(31 * DAY_MS);

  await deleteExpiredPhotos({ ...campus.context, photoRetentionDays: 30 });

  const { body } = await campus.request(student, 'GET', '/checkins?mine');
  expect(body.items).toEqual([{ ...checkIn, photoKey: null }]);
});

test.for(['photo', 'thumbnail'])(
  'returns 404 for an expired %s',
  async (resource, { campus, student, session }) => {
    const { id } = await createCheckIn(campus, student, session);
    campus.clock.advanceTime(31 * DAY_MS);

    await deleteExpiredPhotos({ ...campus.context, photoRetentionDays: 30 });

    expect((await campus.request(student, 'GET', `/checkins/${id}/${resource}`)).status).toBe(404);
  },
);

test('deletes more photos than one batch of 100', async ({ campus }) => {
  await runCheckInBurst(campus, { studentCount: 101 });
  campus.clock.advanceTime(31 * DAY_MS);

  await deleteExpiredPhotos({ ...campus.context, photoRetentionDays: 30 });

  expect(campus.photoStore.listKeys()).toEqual([]);
});
