import { DateTime } from 'luxon';
import { addDays, MINUTE_MS } from '../common/time.ts';
import type { UtcOffsetPeriod } from './prayer-schemas.ts';

// No time zone changes its offset twice within this many days.
const SEARCH_STEP_DAY_COUNT = 28;

/** Clocks change before dawn, so the offset at noon holds for all of a date's prayers. */
function getNoonOffsetMinutes(date: string, timeZone?: string): number {
  return DateTime.fromISO(`${date}T12:00`, { zone: timeZone }).offset;
}

/** Describes `timeZone` between two dates, for a phone whose JavaScript engine has no time zone database. */
export function listUtcOffsetPeriods(
  timeZone: string,
  firstDate: string,
  lastDate: string,
): UtcOffsetPeriod[] {
  const periods: UtcOffsetPeriod[] = [];
  let date = firstDate;
  while (date <= lastDate) {
    const utcOffsetMinutes = getNoonOffsetMinutes(date, timeZone);
    if (utcOffsetMinutes !== periods.at(-1)?.utcOffsetMinutes)
      periods.push({ firstDate: date, utcOffsetMinutes });
    const laterDate = addDays(date, SEARCH_STEP_DAY_COUNT);
    date = getNoonOffsetMinutes(laterDate, timeZone) === utcOffsetMinutes ? laterDate : addDays(date, 1);
  }
  return periods;
}

/** Empty `periods` select the system's time zone. */
export function getUtcOffsetMinutes(periods: UtcOffsetPeriod[], date: string): number {
  const period = periods.filter(({ firstDate }) => firstDate <= date).at(-1) ?? periods[0];
  return period?.utcOffsetMinutes ?? getNoonOffsetMinutes(date);
}

/** Returns YYYY-MM-DDTHH:mm. */
export function formatWallClock(timeMs: number, utcOffsetMinutes: number): string {
  return new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}
