import { clampDate, computeDayDifference } from '../common/date-ranges.ts';
import { addDays } from '../common/time.ts';
import {
  getRamadanDayNumber,
  isDateInPeriod,
  resolveRamadanPeriod,
  type CalendarOverrides,
  type RamadanPeriod,
} from './ramadan-period.ts';
import {
  estimateHijriDate,
  estimateMonthStart,
  LONG_MONTH_DAY_COUNT,
  RAMADAN_MONTH,
  SHAWWAL_MONTH,
  SHORT_MONTH_DAY_COUNT,
  type HijriDate,
} from './umm-al-qura.ts';

const MONTH_COUNT_BETWEEN_RAMADANS = 11;

/** Each month starts as near to its estimate as lengths of 29 or 30 days between the two Ramadans allow. */
function findDateBetweenRamadans(previous: RamadanPeriod, next: RamadanPeriod, date: string): HijriDate {
  let current = { year: previous.hijriYear, month: SHAWWAL_MONTH, start: addDays(previous.lastDay.date, 1) };
  for (let remainingCount = MONTH_COUNT_BETWEEN_RAMADANS - 1; remainingCount > 0; remainingCount--) {
    const month = (current.month % 12) + 1;
    const year = month === 1 ? current.year + 1 : current.year;
    const startAfterCurrent = clampDate(
      estimateMonthStart(year, month),
      addDays(current.start, SHORT_MONTH_DAY_COUNT),
      addDays(current.start, LONG_MONTH_DAY_COUNT),
    );
    const start = clampDate(
      startAfterCurrent,
      addDays(next.firstDay.date, -remainingCount * LONG_MONTH_DAY_COUNT),
      addDays(next.firstDay.date, -remainingCount * SHORT_MONTH_DAY_COUNT),
    );
    if (start > date) break;
    current = { year, month, start };
  }
  return { year: current.year, month: current.month, day: computeDayDifference(current.start, date) + 1 };
}

/** Returns the Hijri date of the daytime of `date`. Whatever `overrides` holds, no day is skipped or repeated. */
export function resolveHijriDate(overrides: CalendarOverrides, date: string): HijriDate {
  const { year } = estimateHijriDate(date);
  const ramadan = resolveRamadanPeriod(overrides, year);
  if (isDateInPeriod(ramadan, date))
    return { year, month: RAMADAN_MONTH, day: getRamadanDayNumber(ramadan, date) };
  return date < ramadan.firstDay.date
    ? findDateBetweenRamadans(resolveRamadanPeriod(overrides, year - 1), ramadan, date)
    : findDateBetweenRamadans(ramadan, resolveRamadanPeriod(overrides, year + 1), date);
}
