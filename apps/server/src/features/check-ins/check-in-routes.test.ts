import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';
import { createCheckIn, createSession, submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import { createUser } from '../../../test/factories/user-factories.ts';
import { setDatabaseAvailability } from '../../../test/test-database.ts';

const listHistory = async (campus, user) => (await campus.request(user, 'GET', '/checkins?mine')).body.items;

describe('POST /checkins for a session of 08:00–09:40 with a radius of 100 m', () => {
  test.for([40, 99.9, 100])('accepts a fix at %d m', async (distanceM, { campus, student, session }) => {
    expect(await submitCheckIn(campus, student, session, { distanceM })).toMatchObject({
      status: 201,
      body: { status: 'accepted', distanceM },
    });
  });

  test.for([
    [{ distanceM: 300 }, { code: 'outside_area', details: { distanceM: 300, radiusM: 100 } }],
    [{ accuracyM: 51 }, { code: 'inaccurate_location' }],
    [{ distanceM: 0, isMocked: true }, { code: 'mock_location' }],
    [{ fixAt: '2027-01-11T08:07:00+07:00', takenAt: '2027-01-11T08:10:00+07:00' }, { code: 'stale_fix' }],
  ])('returns 422 for %o', async ([overrides, body], { campus, student, session }) => {
    expect(await submitCheckIn(campus, student, session, overrides)).toMatchObject({ status: 422, body });
  });

  test('returns 404 for an unknown session', async ({ campus, student, session }) => {
    expect((await submitCheckIn(campus, student, session, { sessionId: randomUUID() })).status).toBe(404);
  });

  test('returns outside_window at 13:00 when the phone’s clock says 08:05', async ({
    campus,
    student,
    session,
  }) => {
    const phoneTime = '2027-01-11T08:05:00+07:00';
    campus.clock.setTime('2027-01-11T13:00:00+07:00');

    const response = await submitCheckIn(campus, student, session, { takenAt: phoneTime, sentAt: phoneTime });

    expect(response).toMatchObject({ status: 422, body: { code: 'outside_window' } });
  });

  test('returns upload_expired 25 hours after the photo', async ({ campus, student, session }) => {
    campus.clock.setTime('2027-01-12T09:10:00+07:00');

    const response = await submitCheckIn(campus, student, session, { takenAt: '2027-01-11T08:10:00+07:00' });

    expect(response).toMatchObject({ status: 422, body: { code: 'upload_expired' } });
  });

  test('returns 409 when the user already has an accepted check-in', async ({ campus, student, session }) => {
    await createCheckIn(campus, student, session);

    expect(await submitCheckIn(campus, student, session)).toMatchObject({
      status: 409,
      body: { code: 'already_checked_in' },
    });
  });

  test('stores one row and one photo for 20 parallel requests', async ({ campus, student, session }) => {
    await Promise.all(Array.from({ length: 20 }, () => submitCheckIn(campus, student, session)));

    const history = await listHistory(campus, student);
    expect(history).toHaveLength(1);
    expect(campus.photoStore.listKeys()).toEqual([history[0].photoKey]);
  });

  test('returns the stored check-in when its id is sent again days later', async ({
    campus,
    student,
    session,
  }) => {
    const checkIn = await createCheckIn(campus, student, session);
    campus.clock.setTime('2027-01-14T08:10:00+07:00');

    expect(await submitCheckIn(campus, student, session, { id: checkIn.id })).toMatchObject({
      status: 201,
      body: checkIn,
    });
  });

  test('does not return another user’s check-in for its id', async ({ campus, student, session }) => {
    const { id } = await createCheckIn(campus, student, session);

    expect((await submitCheckIn(campus, await createUser(campus), session, { id })).status).toBe(409);
  });

  test('returns 503 and stores no row when the photo store is full', async ({ campus, student, session }) => {
    campus.photoStore.setFull(true);

    expect((await submitCheckIn(campus, student, session)).status).toBe(503);
    expect(await listHistory(campus, student)).toEqual([]);
  });

  test('returns 503 when the database is down', async ({ campus, student, session }) => {
    await setDatabaseAvailability(campus.databaseName, false);

    expect((await submitCheckIn(campus, student, session)).status).toBe(503);
  });
});

test('accepts a check-in at 06:50 campus time from a phone in another zone', async ({ campus, student }) => {
  const session = await createSession(campus, { date: '2027-01-11', startTime: '06:45', endTime: '08:00' });
  const phoneTime = '2027-01-10T15:50:00-08:00';
  campus.clock.setTime('2027-01-10T23:50:00Z');

  const { body } = await submitCheckIn(campus, student, session, { takenAt: phoneTime, sentAt: phoneTime });

  expect(body).toMatchObject({ status: 'accepted', takenAt: '2027-01-11T06:50:00.000+07:00' });
});

describe('GET /checkins', () => {
  test('omits other users’ check-ins', async ({ campus, student, session }) => {
    await createCheckIn(campus, student, session);

    expect(await listHistory(campus, await createUser(campus))).toEqual([]);
  });

  test('pages newest first', async ({ campus, student }) => {
    const expectedIds = [];
    for (let index = 0; index < 52; index++) {
      campus.clock.advanceTime(1000);
      expectedIds.unshift((await createCheckIn(campus, student, await createSession(campus))).id);
    }

    const { body: firstPage } = await campus.request(student, 'GET', '/checkins?mine');
    const { body: lastPage } = await campus.request(
      student,
      'GET',
      `/checkins?mine&cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...lastPage.items].map((checkIn) => checkIn.id)).toEqual(expectedIds);
  });
});
