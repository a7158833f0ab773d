import { DateTime, FixedOffsetZone, Info, type Zone } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO 8601 numbering: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export interface Clock {
  getNowMs(): number;
}

function requireValid(dateTime: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!dateTime.isValid) throw new RangeError(dateTime.invalidExplanation ?? dateTime.invalidReason);
  return dateTime;
}

/** Returns the YYYY-MM-DD date of `timeMs` in `timeZone`, which defaults to the system's zone. */
export function getLocalDate(timeMs: number, timeZone?: string): string {
  return requireValid(DateTime.fromMillis(timeMs, { zone: timeZone })).toISODate();
}

/** Adds `dayCount` calendar days, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `time` (HH:mm) on `date` (YYYY-MM-DD). */
export function resolveLocalTime(date: string, time: string, timeZone: string): Date {
  return requireValid(DateTime.fromISO(`${date}T${time}`, { zone: timeZone })).toJSDate();
}

const zonesByDay = new Map<string, Zone>();

/** Returns a fixed offset unless clocks change on the UTC day of `timeMs`, because each IANA lookup calls Intl. */
function getZoneOfDay(timeMs: number, timeZone: string): Zone {
  const dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const key = `${timeZone} ${dayStartMs}`;
  let zone = zonesByDay.get(key);
  if (!zone) {
    zone = Info.normalizeZone(timeZone);
    const offsetMinutes = zone.offset(dayStartMs);
    if (offsetMinutes === zone.offset(dayStartMs + DAY_MS)) zone = FixedOffsetZone.instance(offsetMinutes);
    zonesByDay.set(key, zone);
  }
  return zone;
}

/** Formats ISO 8601 with the UTC offset of `timeZone`, so that the reader needs no time zone database. */
export function formatInstant(instant: Date, timeZone: string): string {
  const zone = getZoneOfDay(instant.getTime(), timeZone);
  return requireValid(DateTime.fromJSDate(instant, { zone })).toISO();
}

/** Returns the HH:mm part of an ISO 8601 instant, in the instant's own UTC offset. */
export function getTimeOfDay(instant: string): string {
  return instant.slice(11, 16);
}

/** Returns the YYYY-MM-DD part of an ISO 8601 instant, in the instant's own UTC offset. */
export function getCalendarDate(instant: string): string {
  return instant.slice(0, 10);
}
