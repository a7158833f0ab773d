import { addDays, DAY_MS } from '../common/time.ts';

/** Negative when `endDate` is before `startDate`. */
export function computeDayDifference(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function clampDate(date: string, earliestDate: string, latestDate: string): string {
  if (date < earliestDate) return earliestDate;
  return date > latestDate ? latestDate : date;
}

export function listConsecutiveDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
