import { expect, test } from 'vitest';
import { formatInstant } from './time.ts';

test.each([
  ['2027-03-27T12:00:00Z', 'Asia/Jakarta', '2027-03-27T19:00:00.000+07:00'],
  ['2027-03-27T12:00:00Z', 'Europe/Berlin', '2027-03-27T13:00:00.000+01:00'],
  ['2027-03-28T00:59:59Z', 'Europe/Berlin', '2027-03-28T01:59:59.000+01:00'],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '2027-03-28T03:00:00.000+02:00'],
  ['2027-03-29T12:00:00Z', 'Europe/Berlin', '2027-03-29T14:00:00.000+02:00'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatInstant(new Date(instant), timeZone)).toBe(expected);
});

test('throws for an unknown time zone', () => {
  expect(() => formatInstant(new Date('2027-03-27T12:00:00Z'), 'Asia/Nowhere')).toThrow(RangeError);
});
