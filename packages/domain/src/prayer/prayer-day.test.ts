import { expect, onTestFinished, test, vi } from 'vitest';
import { createFixedUtcOffsets, ZONED_BANDUNG } from '../../test/prayer-fixtures.ts';
import {
  computeCurrentPrayerDay,
  computePrayerDay,
  formatPrayerTime,
  getDateAtLocation,
  getNextPrayerName,
} from './prayer-day.ts';
import { listUtcOffsetPeriods } from './utc-offsets.ts';

function setSystemTimeZone(timeZone) {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => vi.unstubAllEnvs());
}

test.each([
  ['00:00', 'fajr', '2027-01-11'],
  ['05:00', 'dhuhr', '2027-01-11'],
  ['19:29', 'isha', '2027-01-11'],
  ['19:30', 'fajr', '2027-01-12'],
])('at %s on 11 January, the next prayer is %s of %s', (time, name, date) => {
  const nowMs = Date.parse(`2027-01-11T${time}+07:00`);

  const day = computeCurrentPrayerDay(ZONED_BANDUNG, nowMs);

  expect([getNextPrayerName(day, nowMs), day.date]).toEqual([name, date]);
});

test('an Isha after midnight belongs to the previous date', () => {
  const reykjavik = { ...ZONED_BANDUNG, lat: 64.15, lng: -21.94, utcOffsets: createFixedUtcOffsets(0) };

  expect(computeCurrentPrayerDay(reykjavik, Date.parse('2027-06-22T00:10Z')).date).toBe('2027-06-21');
});

test('times in Samoa fall on its calendar date, a day ahead of the solar date', () => {
  const apia = { ...ZONED_BANDUNG, lat: -13.83, lng: -171.76, utcOffsets: createFixedUtcOffsets(13) };

  const { dhuhr } = computePrayerDay(apia, '2027-01-11').times;

  expect(getDateAtLocation(apia, dhuhr.getTime())).toBe('2027-01-11');
});

test('a location with UTC offsets ignores the system time zone', () => {
  setSystemTimeZone('Asia/Jayapura');

  expect(formatPrayerTime(computePrayerDay(ZONED_BANDUNG, '2027-01-11'), 'dhuhr')).toBe('12:01');
});

test('a location without UTC offsets uses the system time zone', () => {
  setSystemTimeZone('Asia/Jayapura');

  expect(
    formatPrayerTime(computePrayerDay({ ...ZONED_BANDUNG, utcOffsets: [] }, '2027-01-11'), 'dhuhr'),
  ).toBe('14:01');
});

test.each([
  ['2026-06-01', 60],
  ['2027-03-27', 60],
  ['2027-03-28', 120],
  ['2027-10-30', 120],
  ['2027-10-31', 60],
])('the 2027 periods of Europe/Prague give %s an offset of %d minutes', (date, expectedMinutes) => {
  const utcOffsets = listUtcOffsetPeriods('Europe/Prague', '2027-01-01', '2027-12-31');

  expect(
    computePrayerDay({ ...ZONED_BANDUNG, lat: 50.08, lng: 14.44, utcOffsets }, date).utcOffsetMinutes,
  ).toBe(expectedMinutes);
});
