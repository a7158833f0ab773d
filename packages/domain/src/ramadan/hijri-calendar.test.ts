import { expect, test } from 'vitest';
import { buildOverrides } from '../../test/prayer-fixtures.ts';
import { listConsecutiveDates } from '../common/date-ranges.ts';
import { resolveHijriDate } from './hijri-calendar.ts';
import { estimateHijriDate } from './umm-al-qura.ts';

const DATES = listConsecutiveDates('2026-02-01', 760);

function isNextHijriDay(previous, current) {
  const monthDifference = (current.year - previous.year) * 12 + current.month - previous.month;
  if (monthDifference === 0) return current.day === previous.day + 1;
  return monthDifference === 1 && current.day === 1 && [29, 30].includes(previous.day);
}

test('equals the Umm al-Qura calendar without overrides', () => {
  expect(DATES.map((date) => resolveHijriDate(buildOverrides(), date))).toEqual(DATES.map(estimateHijriDate));
});

test('the computed first day becomes 30 Sha’ban when Ramadan is announced one day later', () => {
  const overrides = buildOverrides({ announced: { firstDay: '2027-02-09' } });

  expect(resolveHijriDate(overrides, '2027-02-08')).toEqual({ year: 1448, month: 8, day: 30 });
});

test.each([
  { firstDay: '2027-02-09' },
  { firstDay: '2027-02-07' },
  { lastDay: '2027-03-09' },
  { firstDay: '2027-02-10', lastDay: '2027-03-10' },
  { firstDay: '2027-02-06', lastDay: '2027-03-06' },
])('no Hijri day is skipped or shown twice with the announcement %j', (announced) => {
  const hijriDates = DATES.map((date) => resolveHijriDate(buildOverrides({ announced }), date));

  expect(hijriDates.slice(1).filter((current, index) => !isNextHijriDay(hijriDates[index], current))).toEqual(
    [],
  );
});
