import { expect } from 'vitest';
import { test } from '../../../test/campus-fixture.ts';
import { createArea, createSession, submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import { createAdministrator } from '../../../test/factories/user-factories.ts';

test.for([
  [19, 400],
  [20, 201],
  [2000, 201],
  [2001, 400],
  [50.5, 400],
])('answers a radius of %d m with %d', async ([radiusM, status], { campus }) => {
  const area = { name: 'Main Hall', lat: -6.9, lng: 107.6, radiusM };

  expect((await campus.request(await createAdministrator(campus), 'POST', '/admin/areas', area)).status).toBe(
    status,
  );
});

test('lists a deactivated area after the active ones', async ({ campus }) => {
  const administrator = await createAdministrator(campus);
  const annex = await createArea(campus, { name: 'Annex' });
  await createArea(campus, { name: 'Workshop' });

  await campus.request(administrator, 'PATCH', `/admin/areas/${annex.id}`, { active: false });

  const { body } = await campus.request(administrator, 'GET', '/admin/areas');
  expect(body.items).toMatchObject([
    { name: 'Workshop', active: true },
    { name: 'Annex', active: false },
  ]);
});

test('a session that has started keeps its radius when the area shrinks', async ({ campus }) => {
  const administrator = await createAdministrator(campus);
  const session = await createSession(campus, { area: await createArea(campus, { radiusM: 100 }) });

  await campus.request(administrator, 'PATCH', `/admin/areas/${session.areaId}`, { radiusM: 20 });

  expect((await submitCheckIn(campus, administrator, session, { distanceM: 90 })).status).toBe(201);
});

test('a session that has not started follows its area', async ({ campus }) => {
  const administrator = await createAdministrator(campus);
  const session = await createSession(campus, { date: '2027-01-12' });

  await campus.request(administrator, 'PATCH', `/admin/areas/${session.areaId}`, { radiusM: 20 });

  expect(
    (await campus.request(administrator, 'GET', `/admin/sessions/${session.id}`)).body.area.radiusM,
  ).toBe(20);
});
