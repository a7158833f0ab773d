import { expect, test } from 'vitest';
import { buildOverrides, ZONED_BANDUNG } from '../../test/prayer-fixtures.ts';
import { MINUTE_MS } from '../common/time.ts';
import { formatWallClock } from '../prayer/utc-offsets.ts';
import { planReminders } from './plan-reminders.ts';
import { REMINDER_KINDS_BY_GROUP } from './reminder-kinds.ts';

const ALL_KINDS = Object.values(REMINDER_KINDS_BY_GROUP).flat();
const SESSION = {
  id: 'session-1',
  startsAt: '2027-01-11T08:00+07:00',
  endsAt: '2027-01-11T09:40+07:00',
  isCancelled: false,
};

/** Returns each reminder as its kind and its time in Bandung. */
function describePlan(dateTime, inputs) {
  const defaults = {
    location: ZONED_BANDUNG,
    overrides: buildOverrides(),
    sahurLeadMinutes: 60,
    sessions: [],
    checkedInSessionIds: [],
    clockOffsetMs: 0,
  };
  return planReminders({ ...defaults, ...inputs }, Date.parse(`${dateTime}+07:00`)).map(
    ({ kind, timeMs }) => `${kind} ${formatWallClock(timeMs, 420)}`,
  );
}

test.each([
  ['fajr', '04:34'],
  ['isha', '19:29'],
  ['sahur', '03:39'],
  ['imsak', '04:24'],
  ['iftar', '18:23'],
  ['morningDhikr', '04:54'],
  ['eveningDhikr', '15:43'],
])('plans %s at %s', (kind, time) => {
  expect(describePlan('2027-02-08T00:00', { enabledKinds: [kind], sahurLeadMinutes: 45 })[0]).toBe(
    `${kind} 2027-02-08T${time}`,
  );
});

test('omits a time that has passed', () => {
  expect(describePlan('2027-01-11T04:20', { enabledKinds: ['fajr'] })[0]).toBe('fajr 2027-01-12T04:21');
});

test('plans no worship reminder without a location', () => {
  expect(describePlan('2027-02-08T00:00', { enabledKinds: ALL_KINDS, location: null })).toEqual([]);
});

test.each([
  ['2027-03-08', 29],
  ['2027-03-09', 30],
])('with the last day %s, plans sahur %d times', (lastDay, expectedCount) => {
  const overrides = buildOverrides({ announced: { lastDay } });

  expect(describePlan('2027-02-01T12:00', { enabledKinds: ['sahur'], overrides })).toHaveLength(
    expectedCount,
  );
});

test('iftar replaces Maghrib from the first day of Ramadan', () => {
  expect(describePlan('2027-02-07T12:00', { enabledKinds: ['maghrib', 'iftar'] }).slice(0, 3)).toEqual([
    'maghrib 2027-02-07T18:23',
    'iftar 2027-02-08T18:23',
    'iftar 2027-02-09T18:23',
  ]);
});

test('plans at most 64 reminders', () => {
  expect(describePlan('2027-02-08T00:00', { enabledKinds: ALL_KINDS })).toHaveLength(64);
});

test('a truncated plan ends with a renewal', () => {
  expect(describePlan('2027-01-11T12:00', { enabledKinds: ['fajr'] }).at(-1)).toMatch(/^renewal 2027-03-16/);
});

test('a truncated plan keeps an early session', () => {
  expect(describePlan('2027-01-11T07:00', { enabledKinds: ALL_KINDS, sessions: [SESSION] })[0]).toBe(
    'sessionOpening 2027-01-11T08:00',
  );
});

test.each([
  ['a session', {}, ['sessionOpening 2027-01-11T08:00', 'sessionClosing 2027-01-11T09:30']],
  [
    'a session of 6 minutes',
    { sessions: [{ ...SESSION, endsAt: '2027-01-11T08:06+07:00' }] },
    ['sessionOpening 2027-01-11T08:00', 'sessionClosing 2027-01-11T08:03'],
  ],
  [
    'a phone whose clock is 5 minutes slow',
    { clockOffsetMs: 5 * MINUTE_MS },
    ['sessionOpening 2027-01-11T07:55', 'sessionClosing 2027-01-11T09:25'],
  ],
  ['a session with a check-in', { checkedInSessionIds: [SESSION.id] }, []],
  ['a cancelled session', { sessions: [{ ...SESSION, isCancelled: true }] }, []],
])('plans the attendance reminders for %s', (_, inputs, expectedPlan) => {
  expect(
    describePlan('2027-01-11T07:00', {
      enabledKinds: REMINDER_KINDS_BY_GROUP.attendance,
      sessions: [SESSION],
      ...inputs,
    }),
  ).toEqual(expectedPlan);
});
