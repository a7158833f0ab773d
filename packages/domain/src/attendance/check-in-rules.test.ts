import { describe, expect, test } from 'vitest';
import { offsetCoordinates } from '../common/coordinates.ts';
import { validateCheckIn, validateLocation } from './check-in-rules.ts';

const AREA = { lat: -6.9, lng: 107.6, radiusM: 100 };

function createFix({ distanceM = 0, accuracyM = 10, isMocked = false }) {
  return { ...offsetCoordinates(AREA, distanceM), accuracyM, isMocked };
}

describe('validateLocation with a radius of 100 m', () => {
  test.each([0, 99.9, 100])('accepts a fix at %d m', (distanceM) => {
    expect(validateLocation(createFix({ distanceM }), AREA)).toEqual({ ok: true, distanceM });
  });

  test('accepts an accuracy of exactly 50 m', () => {
    expect(validateLocation(createFix({ accuracyM: 50 }), AREA).ok).toBe(true);
  });

  test.each([
    [{ distanceM: 100.1 }, 'outside_area'],
    [{ accuracyM: 50.1 }, 'inaccurate_location'],
    [{ distanceM: 1000, accuracyM: 900 }, 'inaccurate_location'],
    [{ isMocked: true }, 'mock_location'],
  ])('refuses %o with %s', (fix, code) => {
    expect(validateLocation(createFix(fix), AREA)).toMatchObject({ ok: false, code });
  });
});

describe('validateCheckIn with a window of 08:00–09:40', () => {
  const toInstant = (time) => `2027-01-11T${time}+07:00`;
  const session = { ...AREA, startsAt: toInstant('08:00:00'), endsAt: toInstant('09:40:00') };

  function validateTimes({ takenAt, fixAt = takenAt, sentAt = takenAt, receivedAt = sentAt }) {
    const times = { fixAt: toInstant(fixAt), takenAt: toInstant(takenAt), sentAt: toInstant(sentAt) };
    return validateCheckIn({ ...createFix({}), ...times }, session, Date.parse(toInstant(receivedAt)));
  }

  test.each([
    [{ takenAt: '08:00:00' }, []],
    [{ takenAt: '09:39:59' }, []],
    [{ takenAt: '08:10:00', fixAt: '08:08:00' }, []],
    [{ takenAt: '08:10:00', sentAt: '09:42:00' }, []],
    [{ takenAt: '08:10:00', sentAt: '09:42:01' }, ['late_upload']],
    [{ takenAt: '03:00:00', receivedAt: '08:10:00' }, ['clock_skew']],
  ])('accepts %o with the flags %o', (times, flags) => {
    expect(validateTimes(times)).toMatchObject({ ok: true, flags });
  });

  test.each([
    [{ takenAt: '07:59:59' }, 'outside_window'],
    [{ takenAt: '09:40:00' }, 'outside_window'],
    [{ takenAt: '08:05:00', receivedAt: '13:00:00' }, 'outside_window'],
    [{ takenAt: '08:30:00', sentAt: '07:00:00' }, 'outside_window'],
    [{ takenAt: '08:10:00', fixAt: '08:07:59' }, 'stale_fix'],
  ])('refuses %o with %s', (times, code) => {
    expect(validateTimes(times)).toMatchObject({ ok: false, code });
  });

  test('converts takenAt to server time', () => {
    const result = validateTimes({ takenAt: '03:00:00', sentAt: '03:05:00', receivedAt: '08:15:00' });

    expect(result.takenAt).toEqual(new Date(toInstant('08:10:00')));
  });
});
