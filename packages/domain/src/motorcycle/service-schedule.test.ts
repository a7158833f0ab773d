import { describe, expect, test } from 'vitest';
import { computeServiceSchedule, findHighestReading } from './service-schedule.ts';

function buildService(overrides = {}) {
  return {
    topicId: 'oil',
    text: 'Oil change',
    odometerKm: 10_000,
    date: '2027-01-01',
    isCompletedService: true,
    ...overrides,
  };
}

function computeOilSchedule(notes, odometerKm = 10_000, today = '2027-01-11') {
  return computeServiceSchedule('oil', { notes, odometer: { odometerKm, date: today } }, today);
}

describe('an interval of 3,000 km or 3 months', () => {
  test.each([
    [12_399, '2027-01-11', { status: 'ok', unit: 'km', remainingCount: 601 }],
    [12_400, '2027-01-11', { status: 'due_soon', unit: 'km', remainingCount: 600 }],
    [13_000, '2027-01-11', { status: 'due_soon', unit: 'km', remainingCount: 0 }],
    [13_001, '2027-01-11', { status: 'overdue', unit: 'km', remainingCount: -1 }],
    [10_100, '2027-03-13', { status: 'ok', unit: 'day', remainingCount: 19 }],
    [10_100, '2027-03-14', { status: 'due_soon', unit: 'day', remainingCount: 18 }],
    [12_900, '2027-04-02', { status: 'overdue', unit: 'day', remainingCount: -1 }],
  ])('at %d km on %s is %o', (odometerKm, today, expected) => {
    const service = buildService({ odometerKm: 10_000, date: '2027-01-01' });

    expect(computeOilSchedule([service], odometerKm, today)).toMatchObject(expected);
  });

  test('ends on the last day of a shorter month', () => {
    const schedule = computeOilSchedule([buildService({ odometerKm: 9000, date: '2026-11-30' })]);

    expect(schedule.nextService).toEqual({ odometerKm: 12_000, date: '2027-02-28' });
  });

  test('uses only time after a service without an odometer reading', () => {
    const schedule = computeOilSchedule([buildService({ odometerKm: null })], 90_000);

    expect(schedule).toMatchObject({ status: 'ok', unit: 'day', nextService: { odometerKm: null } });
  });

  test('uses distance after a service at 0 km', () => {
    expect(computeOilSchedule([buildService({ odometerKm: 0 })], 3500).status).toBe('overdue');
  });

  test('starts at the latest of several services', () => {
    const services = ['2026-05-01', '2027-01-05', '2026-09-01'].map((date) => buildService({ date }));

    expect(computeOilSchedule(services).lastService.date).toBe('2027-01-05');
  });
});

test.each([{ isCompletedService: false }, { topicId: 'gear_oil' }])(
  'a note with %o starts no oil interval',
  (overrides) => {
    expect(computeOilSchedule([buildService(overrides)])).toBeNull();
  },
);

test.each([
  [[500, null, 900, 700], { odometerKm: 900 }],
  [[null], null],
])('the highest reading of %j is %o', (values, expected) => {
  expect(findHighestReading(values.map((odometerKm) => ({ odometerKm })))).toEqual(expected);
});
