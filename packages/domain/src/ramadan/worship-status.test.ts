import { expect, test } from 'vitest';
import { buildOverrides, ZONED_BANDUNG } from '../../test/prayer-fixtures.ts';
import { computeWorshipStatus } from './worship-status.ts';

function computeBandungStatus(dateTime, announced = {}) {
  return computeWorshipStatus(
    { location: ZONED_BANDUNG, overrides: buildOverrides({ announced }) },
    Date.parse(`${dateTime}+07:00`),
  );
}

test('the day before Ramadan is in Sha’ban until Maghrib at 18:23', () => {
  expect(computeBandungStatus('2027-02-07T18:22')).toMatchObject({
    hijriDate: { month: 8, day: 30 },
    fast: null,
  });
});

test('the first night begins at Maghrib and counts down to the first imsak', () => {
  expect(computeBandungStatus('2027-02-07T18:23')).toMatchObject({
    hijriDate: { month: 9, day: 1 },
    fast: { day: { date: '2027-02-08' }, nextTimeName: 'imsak' },
  });
});

test.each([
  ['04:23', 'imsak', '2027-02-08'],
  ['04:24', 'fajr', '2027-02-08'],
  ['04:34', 'maghrib', '2027-02-08'],
  ['18:22', 'maghrib', '2027-02-08'],
  ['18:23', null, '2027-02-08'],
  ['19:29', 'imsak', '2027-02-09'],
])('at %s on the first day, nextTimeName is %s for the fast of %s', (time, nextTimeName, date) => {
  expect(computeBandungStatus(`2027-02-08T${time}`).fast).toMatchObject({ day: { date }, nextTimeName });
});

test.each([
  ['2027-02-27T03:00', 20],
  ['2027-02-27T12:00', 21],
  ['2027-02-27T21:00', 21],
  ['2027-02-28T03:00', 21],
  ['2027-03-08T12:00', null],
])('at %s, nightNumber is %s', (dateTime, nightNumber) => {
  expect(computeBandungStatus(dateTime).nightNumber).toBe(nightNumber);
});

test('a 29-day month has no fast after its 29th day', () => {
  expect(computeBandungStatus('2027-03-08T21:00', { lastDay: '2027-03-08' })).toMatchObject({
    hijriDate: { month: 10, day: 1 },
    fast: null,
  });
});

test('a 30-day month has a fast on its 30th day', () => {
  expect(computeBandungStatus('2027-03-09T12:00', { lastDay: '2027-03-09' })).toMatchObject({
    hijriDate: { month: 9, day: 30 },
    fast: { nextTimeName: 'maghrib' },
  });
});

test('Eid follows the announced last day and is no estimate', () => {
  expect(computeBandungStatus('2027-03-10T07:00', { lastDay: '2027-03-09' })).toMatchObject({
    hijriDate: { month: 10, day: 1 },
    isHijriDateEstimated: false,
  });
});

test('Eid is an estimate while only the first day is announced', () => {
  expect(computeBandungStatus('2027-03-09T07:00', { firstDay: '2027-02-08' }).isHijriDateEstimated).toBe(
    true,
  );
});

test.each([
  ['0002-01-01T12:00', '1950-01-01'],
  ['2200-01-01T12:00', '2070-12-31'],
])('a clock set to %s is treated as %s', (dateTime, today) => {
  expect(computeBandungStatus(dateTime).today).toBe(today);
});
