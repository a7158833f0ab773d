import { expect } from 'vitest';
import { BANDUNG, buildRamadanDates } from '../../../../../packages/domain/test/prayer-fixtures.ts';
import { test } from '../../../test/campus-fixture.ts';
import { createAdministrator, createUser } from '../../../test/factories/user-factories.ts';

async function putAsAdministrator(campus, resource, body) {
  return campus.request(await createAdministrator(campus), 'PUT', `/admin/prayer-settings/${resource}`, body);
}

async function getAsStudent(campus) {
  return (await campus.request(await createUser(campus), 'GET', '/prayer-settings')).body;
}

test('a new campus has only its time zone', async ({ campus }) => {
  expect(await getAsStudent(campus)).toMatchObject({
    location: null,
    announcements: [],
    utcOffsets: [{ utcOffsetMinutes: 420 }],
  });
});

test('a student receives the latest saved location', async ({ campus }) => {
  const wamena = { ...BANDUNG, lat: -4.1, lng: 138.95, adjustments: { ...BANDUNG.adjustments, maghrib: 4 } };
  await putAsAdministrator(campus, 'location', BANDUNG);

  await putAsAdministrator(campus, 'location', wamena);

  expect((await getAsStudent(campus)).location).toEqual(wamena);
});

test('the last day can be announced after the first', async ({ campus }) => {
  const dates = buildRamadanDates({ firstDay: '2027-02-09', lastDay: '2027-03-10' });
  await putAsAdministrator(campus, 'ramadan', { ...dates, lastDay: null });

  await putAsAdministrator(campus, 'ramadan', dates);

  expect((await getAsStudent(campus)).announcements).toEqual([dates]);
});

test.for([
  ['isHighland', { isHighland: null }],
  ['lat', { lat: 91 }],
  ['method', { method: 'unknown' }],
  ['adjustments.isha', { adjustments: { ...BANDUNG.adjustments, isha: 31 } }],
])('returns 400 for a location with an invalid %s', async ([field, changes], { campus }) => {
  expect(await putAsAdministrator(campus, 'location', { ...BANDUNG, ...changes })).toMatchObject({
    status: 400,
    body: { details: { field } },
  });
});

test.for([
  ['a first day 3 days after the estimate', { firstDay: '2027-02-11' }],
  ['a month of 28 days', { firstDay: '2027-02-09', lastDay: '2027-03-08' }],
  ['a month of 31 days', { firstDay: '2027-02-08', lastDay: '2027-03-10' }],
  ['a year outside the converter’s range', { hijriYear: 2027, firstDay: '2027-02-08' }],
])('returns 400 for %s', async ([, dates], { campus }) => {
  expect((await putAsAdministrator(campus, 'ramadan', buildRamadanDates(dates))).status).toBe(400);
});

test.for([
  ['location', BANDUNG],
  ['ramadan', buildRamadanDates()],
])('returns 403 when a student saves the %s settings', async ([resource, body], { campus }) => {
  expect(
    (await campus.request(await createUser(campus), 'PUT', `/admin/prayer-settings/${resource}`, body))
      .status,
  ).toBe(403);
});
