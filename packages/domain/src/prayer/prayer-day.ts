import { addDays, getCalendarDate, getTimeOfDay } from '../common/time.ts';
import { clampToHijriRange } from '../ramadan/umm-al-qura.ts';
import {
  PRAYER_NAMES,
  type PrayerLocation,
  type PrayerName,
  type PrayerTimeName,
  type UtcOffsetPeriod,
} from './prayer-schemas.ts';
import { computePrayerTimes, type PrayerTimes } from './prayer-times.ts';
import { formatWallClock, getUtcOffsetMinutes } from './utc-offsets.ts';

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360;

export interface ZonedPrayerLocation extends PrayerLocation {
  /** The time zone in which times are shown. Empty for the phone's own zone. */
  utcOffsets: UtcOffsetPeriod[];
}

export interface PrayerDay {
  date: string;
  times: PrayerTimes;
  utcOffsetMinutes: number;
}

/** Returns the calendar date at `location`, or on the phone when that is null. */
export function getDateAtLocation(location: ZonedPrayerLocation | null, timeMs: number): string {
  const utcDate = getCalendarDate(formatWallClock(timeMs, 0));
  const utcOffsetMinutes = getUtcOffsetMinutes(location?.utcOffsets ?? [], utcDate);
  return clampToHijriRange(getCalendarDate(formatWallClock(timeMs, utcOffsetMinutes)));
}

export function computePrayerDay(location: ZonedPrayerLocation, date: string): PrayerDay {
  const utcOffsetMinutes = getUtcOffsetMinutes(location.utcOffsets, date);
  // Near the date line, as in Samoa, the calendar date is a day ahead of the solar date.
  const dayShift = Math.round((location.lng * MINUTES_PER_DEGREE - utcOffsetMinutes) / MINUTES_PER_DAY);
  return {
    date,
    utcOffsetMinutes,
    times: computePrayerTimes({ ...location, date: addDays(date, dayShift) }),
  };
}

/** Returns the day of the next prayer: tomorrow after Isha, and yesterday while an Isha after midnight is to come. */
export function computeCurrentPrayerDay(location: ZonedPrayerLocation, nowMs: number): PrayerDay {
  const today = getDateAtLocation(location, nowMs);
  const startedDays = [addDays(today, -1), today].map((date) => computePrayerDay(location, date));
  return (
    startedDays.find(({ times }) => times.isha.getTime() > nowMs) ??
    computePrayerDay(location, addDays(today, 1))
  );
}

export function getNextPrayerName({ times }: PrayerDay, nowMs: number): PrayerName {
  return PRAYER_NAMES.find((name) => times[name].getTime() > nowMs) ?? 'fajr';
}

/** Returns HH:mm. */
export function formatPrayerTime({ times, utcOffsetMinutes }: PrayerDay, name: PrayerTimeName): string {
  return getTimeOfDay(formatWallClock(times[name].getTime(), utcOffsetMinutes));
}
