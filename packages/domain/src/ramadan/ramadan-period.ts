import { clampDate, computeDayDifference } from '../common/date-ranges.ts';
import { addDays } from '../common/time.ts';
import type { RamadanDates } from './ramadan-records.ts';
import {
  estimateHijriDate,
  estimateRamadanBoundary,
  LONG_MONTH_DAY_COUNT,
  SHAWWAL_MONTH,
  SHORT_MONTH_DAY_COUNT,
  type RamadanBoundary,
} from './umm-al-qura.ts';

/** In descending order of precedence. */
const DATE_SOURCES = ['personal', 'announced', 'estimate'] as const;

/** The dates that replace the Umm al-Qura estimates. */
export interface CalendarOverrides {
  announced: RamadanDates[];
  personal: RamadanDates[];
}

interface SourcedDate {
  date: string;
  source: (typeof DATE_SOURCES)[number];
}

export interface RamadanPeriod extends Record<RamadanBoundary, SourcedDate> {
  hijriYear: number;
  dayCount: number;
}

function selectBoundary(
  overrides: CalendarOverrides,
  hijriYear: number,
  boundary: RamadanBoundary,
): SourcedDate {
  for (const source of ['personal', 'announced'] as const) {
    const date = overrides[source].find((dates) => dates.hijriYear === hijriYear)?.[boundary];
    if (date) return { date, source };
  }
  return { date: estimateRamadanBoundary(hijriYear, boundary), source: 'estimate' };
}

function clampBoundary(boundary: SourcedDate, earliestDate: string, latestDate: string): SourcedDate {
  const date = clampDate(boundary.date, earliestDate, latestDate);
  return date === boundary.date ? boundary : { date, source: 'estimate' };
}

/** If the two boundaries give neither 29 nor 30 days, the one with the lower precedence moves and becomes an estimate. */
export function resolveRamadanPeriod(overrides: CalendarOverrides, hijriYear: number): RamadanPeriod {
  let firstDay = selectBoundary(overrides, hijriYear, 'firstDay');
  let lastDay = selectBoundary(overrides, hijriYear, 'lastDay');
  const [minDifference, maxDifference] = [SHORT_MONTH_DAY_COUNT - 1, LONG_MONTH_DAY_COUNT - 1];
  if (DATE_SOURCES.indexOf(firstDay.source) <= DATE_SOURCES.indexOf(lastDay.source)) {
    lastDay = clampBoundary(
      lastDay,
      addDays(firstDay.date, minDifference),
      addDays(firstDay.date, maxDifference),
    );
  } else {
    firstDay = clampBoundary(
      firstDay,
      addDays(lastDay.date, -maxDifference),
      addDays(lastDay.date, -minDifference),
    );
  }
  return { hijriYear, firstDay, lastDay, dayCount: computeDayDifference(firstDay.date, lastDay.date) + 1 };
}

/** Returns 1 for the first day of fasting, and 0 for the day before it. */
export function getRamadanDayNumber(period: RamadanPeriod, date: string): number {
  return computeDayDifference(period.firstDay.date, date) + 1;
}

export function isDateInPeriod({ firstDay, lastDay }: RamadanPeriod, date: string): boolean {
  return date >= firstDay.date && date <= lastDay.date;
}

export function isFastingDate(overrides: CalendarOverrides, date: string): boolean {
  return isDateInPeriod(resolveRamadanPeriod(overrides, estimateHijriDate(date).year), date);
}

/** Returns the year of the next Ramadan, or of the current one until Shawwal ends. */
export function getUpcomingRamadanYear(today: string): number {
  const { year, month } = estimateHijriDate(today);
  return month > SHAWWAL_MONTH ? year + 1 : year;
}
