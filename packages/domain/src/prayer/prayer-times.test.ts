import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { BANDUNG } from '../../test/prayer-fixtures.ts';
import { addDays, MINUTE_MS } from '../common/time.ts';
import { PRAYER_METHODS, PRAYER_TIME_NAMES, ZERO_ADJUSTMENTS } from './prayer-schemas.ts';
import { computePrayerTimes } from './prayer-times.ts';

const JAKARTA = { lat: -6.170089, lng: 106.83105, method: 'kemenag', isHighland: false };

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['imsak', '04:29'],
  ['fajr', '04:39'],
  ['sunrise', '05:53'],
  ['dhuhr', '12:10'],
  ['asr', '15:27'],
  ['isha', '19:31'],
])('%s in Jakarta is within 1 minute of the official %s', (name, officialTime) => {
  const times = computePrayerTimes({ ...JAKARTA, date: '2027-02-08' });

  expect(Math.abs(times[name] - Date.parse(`2027-02-08T${officialTime}+07:00`))).toBeLessThanOrEqual(
    MINUTE_MS,
  );
});

test.each([
  ['lowland Jakarta', '18:20', JAKARTA],
  ['highland Bandung', '18:22', BANDUNG],
])('Maghrib in %s is 0 to 2 minutes after the official %s', (_, officialTime, location) => {
  const { maghrib } = computePrayerTimes({ ...location, date: '2027-02-08' });

  expect((maghrib - Date.parse(`2027-02-08T${officialTime}+07:00`)) / MINUTE_MS).toBeOneOf([0, 1, 2]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'the system time zone %s changes no instant',
  (timeZone) => {
    vi.stubEnv('TZ', 'Asia/Jakarta');
    const expectedTimes = computePrayerTimes({ ...BANDUNG, date: '2027-02-08' });

    vi.stubEnv('TZ', timeZone);

    expect(computePrayerTimes({ ...BANDUNG, date: '2027-02-08' })).toEqual(expectedTimes);
  },
);

test('an adjustment of Fajr moves imsak too', () => {
  const input = { ...BANDUNG, date: '2027-02-08' };

  const { imsak } = computePrayerTimes({ ...input, adjustments: { ...ZERO_ADJUSTMENTS, fajr: -3 } });

  expect(imsak - computePrayerTimes(input).imsak).toBe(-3 * MINUTE_MS);
});

test.each([
  ['2027-02-07', 90],
  ['2027-02-08', 120],
])('Umm al-Qura puts Isha on %s %d minutes after Maghrib', (date, minutes) => {
  const { maghrib, isha } = computePrayerTimes({ lat: 21.42, lng: 39.83, method: 'ummAlQura', date });

  expect(isha - maghrib).toBe(minutes * MINUTE_MS);
});

test('times are valid and in order at any position, including polar days and nights', () => {
  const inputs = fc.record({
    lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
    lng: fc.integer({ min: -180, max: 180 }),
    method: fc.constantFrom(...PRAYER_METHODS),
    isHighland: fc.boolean(),
    date: fc.nat(364).map((dayIndex) => addDays('2027-01-01', dayIndex)),
  });

  fc.assert(
    fc.property(inputs, (input) => {
      const times = computePrayerTimes(input);
      const gapsMs = PRAYER_TIME_NAMES.slice(1).map(
        (name, index) => times[name] - times[PRAYER_TIME_NAMES[index]],
      );
      expect(Math.min(...gapsMs)).toBeGreaterThan(0);
    }),
    { numRuns: 2000 },
  );
});
