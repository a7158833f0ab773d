import { listConsecutiveDates } from '../common/date-ranges.ts';
import { addDays } from '../common/time.ts';
import {
  isDateInPeriod,
  isFastingDate,
  type CalendarOverrides,
  type RamadanPeriod,
} from './ramadan-period.ts';
import type { RamadanDay } from './ramadan-records.ts';

export const EMPTY_RAMADAN_DAY: RamadanDay = {
  fast: null,
  madeUpOn: null,
  hasPrayedTarawih: false,
  juzCount: 0,
};

/** The entries of all years, by Gregorian date. */
export type RamadanLog = Record<string, RamadanDay>;

interface RamadanTotals {
  fastedCount: number;
  tarawihCount: number;
  juzCount: number;
}

/** The log starts on the day before the first fast, whose evening has the first tarawih. */
export function getFirstLogDate(period: RamadanPeriod): string {
  return addDays(period.firstDay.date, -1);
}

export function listLogDates(period: RamadanPeriod): string[] {
  return listConsecutiveDates(getFirstLogDate(period), period.dayCount + 1);
}

export function isTarawihDate(period: RamadanPeriod, date: string): boolean {
  return isDateInPeriod(period, addDays(date, 1));
}

export function computeRamadanTotals(log: RamadanLog, period: RamadanPeriod): RamadanTotals {
  const dates = listLogDates(period);
  return {
    fastedCount: dates.filter((date) => isDateInPeriod(period, date) && log[date]?.fast === 'fasted').length,
    tarawihCount: dates.filter((date) => isTarawihDate(period, date) && log[date]?.hasPrayedTarawih).length,
    juzCount: dates.reduce((sum, date) => sum + (log[date]?.juzCount ?? 0), 0),
  };
}

/** Covers all years and includes fasts that are made up. A date that an override has moved out of Ramadan is omitted. */
export function listMissedFastDates(log: RamadanLog, overrides: CalendarOverrides): string[] {
  return Object.keys(log)
    .filter((date) => log[date]?.fast === 'missed' && isFastingDate(overrides, date))
    .sort();
}

export function countFastsToMakeUp(log: RamadanLog, overrides: CalendarOverrides): number {
  return listMissedFastDates(log, overrides).filter((date) => !log[date]?.madeUpOn).length;
}
