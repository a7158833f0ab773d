import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';
import { clampDate } from '../common/date-ranges.ts';
import { addDays, getCalendarDate } from '../common/time.ts';

export const SHABAN_MONTH = 8;
export const RAMADAN_MONTH = 9;
export const SHAWWAL_MONTH = 10;
export const SHORT_MONTH_DAY_COUNT = 29;
export const LONG_MONTH_DAY_COUNT = 30;

// The converter throws outside these years.
export const MIN_HIJRI_YEAR = 1343;
export const MAX_HIJRI_YEAR = 1500;

export const RAMADAN_BOUNDARIES = ['firstDay', 'lastDay'] as const;
export type RamadanBoundary = (typeof RAMADAN_BOUNDARIES)[number];

export interface HijriDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Keeps the date of a badly set clock, and the years around it, within the converter's range. */
export function clampToHijriRange(date: string): string {
  return clampDate(date, '1950-01-01', '2070-12-31');
}

export function estimateHijriDate(date: string): HijriDate {
  const midnight = new Date(date);
  return gregorianToHijri({
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    day: midnight.getUTCDate(),
  });
}

export function estimateMonthStart(hijriYear: number, hijriMonth: number): string {
  const { year, month, day } = hijriToGregorian({ year: hijriYear, month: hijriMonth, day: 1 });
  return getCalendarDate(new Date(Date.UTC(year, month - 1, day)).toISOString());
}

export function estimateRamadanBoundary(hijriYear: number, boundary: RamadanBoundary): string {
  return boundary === 'firstDay'
    ? estimateMonthStart(hijriYear, RAMADAN_MONTH)
    : addDays(estimateMonthStart(hijriYear, SHAWWAL_MONTH), -1);
}
