import { describe, expect } from 'vitest';
import { test } from '../../../test/campus-fixture.ts';
import {
  createArea,
  createCheckIn,
  createSession,
  submitCheckIn,
} from '../../../test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../test/factories/user-factories.ts';

const WINDOW = { date: '2027-01-12', startTime: '08:00', endTime: '09:40' };

describe('GET /sessions', () => {
  test('lists today and the next 7 days', async ({ campus }) => {
    for (const date of ['2027-01-10', '2027-01-11', '2027-01-18', '2027-01-19'])
      await createSession(campus, { date });

    const { body } = await campus.request(await createUser(campus), 'GET', '/sessions');

    expect(body.items.map((session) => session.date)).toEqual(['2027-01-11', '2027-01-18']);
  });

  test('uses the campus date while the UTC date is still the day before', async ({ campus }) => {
    for (const date of ['2027-01-10', '2027-01-11']) await createSession(campus, { date });
    campus.clock.setTime('2027-01-10T23:50:00Z');

    const { body } = await campus.request(await createUser(campus), 'GET', '/sessions');

    expect(body).toMatchObject({
      items: [{ date: '2027-01-11' }],
      serverTime: '2027-01-11T06:50:00.000+07:00',
    });
  });
});

describe('POST /admin/sessions', () => {
  test('resolves the window in the campus time zone', async ({ campus }) => {
    const input = { ...WINDOW, areaId: (await createArea(campus)).id };

    expect(
      await campus.request(await createAdministrator(campus), 'POST', '/admin/sessions', input),
    ).toMatchObject({
      status: 201,
      body: { ...input, startsAt: '2027-01-12T08:00:00.000+07:00', endsAt: '2027-01-12T09:40:00.000+07:00' },
    });
  });

  test.for([
    ['endTime', '08:00'],
    ['startTime', '8:00'],
    ['date', '2027-02-30'],
  ])('returns 400 for the %s %s', async ([field, value], { campus }) => {
    const input = { ...WINDOW, areaId: (await createArea(campus)).id, [field]: value };

    const response = await campus.request(
      await createAdministrator(campus),
      'POST',
      '/admin/sessions',
      input,
    );

    expect(response).toMatchObject({ status: 400, body: { details: { field } } });
  });

  test('returns 422 for a deactivated area', async ({ campus }) => {
    const input = { ...WINDOW, areaId: (await createArea(campus, { active: false })).id };

    const response = await campus.request(
      await createAdministrator(campus),
      'POST',
      '/admin/sessions',
      input,
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'area_inactive' } });
  });
});

describe('PUT /admin/sessions/:id', () => {
  const updateSession = async (campus, session, changes) =>
    campus.request(await createAdministrator(campus), 'PUT', `/admin/sessions/${session.id}`, {
      ...session,
      ...changes,
    });

  test('moves a future session to another area', async ({ campus }) => {
    const session = await createSession(campus, { date: '2027-01-12' });
    const laboratory = await createArea(campus, { name: 'Laboratory', radiusM: 30 });

    expect((await updateSession(campus, session, { areaId: laboratory.id })).body.area).toEqual(laboratory);
  });

  test('extends a session that has started', async ({ campus }) => {
    expect(
      (await updateSession(campus, await createSession(campus), { endTime: '10:00' })).body.endTime,
    ).toBe('10:00');
  });

  test('returns 409 when a session that has started is moved', async ({ campus }) => {
    const response = await updateSession(campus, await createSession(campus), { date: '2027-01-12' });

    expect(response).toMatchObject({ status: 409, body: { code: 'session_started' } });
  });
});

test('a cancelled session refuses check-ins', async ({ campus }) => {
  const session = await createSession(campus);

  await campus.request(await createAdministrator(campus), 'POST', `/admin/sessions/${session.id}/cancel`);

  expect(await submitCheckIn(campus, await createUser(campus), session)).toMatchObject({
    status: 422,
    body: { code: 'session_cancelled' },
  });
});

test('GET /admin/sessions lists one date with the number of check-ins', async ({ campus }) => {
  await createSession(campus, { date: '2027-01-12' });
  await createCheckIn(campus, await createUser(campus), await createSession(campus, { date: '2027-01-11' }));

  const { body } = await campus.request(
    await createAdministrator(campus),
    'GET',
    '/admin/sessions?date=2027-01-11',
  );

  expect(body.items).toMatchObject([{ date: '2027-01-11', checkInCount: 1 }]);
});
