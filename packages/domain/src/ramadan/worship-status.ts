import { addDays } from '../common/time.ts';
import {
  computeCurrentPrayerDay,
  computePrayerDay,
  getDateAtLocation,
  type PrayerDay,
  type ZonedPrayerLocation,
} from '../prayer/prayer-day.ts';
import { resolveHijriDate } from './hijri-calendar.ts';
import {
  getRamadanDayNumber,
  isDateInPeriod,
  resolveRamadanPeriod,
  type CalendarOverrides,
  type RamadanPeriod,
} from './ramadan-period.ts';
import { RAMADAN_MONTH, SHAWWAL_MONTH, type HijriDate } from './umm-al-qura.ts';

export const FIRST_OF_LAST_TEN_NIGHTS = 21;

export interface WorshipSettings {
  location: ZonedPrayerLocation | null;
  overrides: CalendarOverrides;
}

export interface FastStatus {
  day: PrayerDay;
  /** The time that comes next. Null from iftar until Isha. */
  nextTimeName: 'imsak' | 'fajr' | 'maghrib' | null;
}

export interface WorshipStatus {
  today: string;
  /** Changes at Maghrib, or at midnight when there is no location. */
  hijriDate: HijriDate;
  isHijriDateEstimated: boolean;
  /** The Ramadan of the current Hijri year. */
  ramadan: RamadanPeriod;
  /** The day of the next prayer. Null without a location. */
  prayerDay: PrayerDay | null;
  /** Null outside Ramadan, and without a location. */
  fast: FastStatus | null;
  /** From Maghrib until Fajr. */
  isNight: boolean;
  /** The number of the current night, or by day of the coming one. Null when that night is outside Ramadan. */
  nightNumber: number | null;
}

function getFastStatus(day: PrayerDay, nowMs: number): FastStatus {
  const timeNames = ['imsak', 'fajr', 'maghrib'] as const;
  return { day, nextTimeName: timeNames.find((name) => day.times[name].getTime() > nowMs) ?? null };
}

function isMonthEstimated(month: number, { firstDay, lastDay }: RamadanPeriod): boolean {
  if (month === RAMADAN_MONTH) return firstDay.source === 'estimate';
  return month !== SHAWWAL_MONTH || lastDay.source === 'estimate';
}

export function computeWorshipStatus({ location, overrides }: WorshipSettings, nowMs: number): WorshipStatus {
  const today = getDateAtLocation(location, nowMs);
  const prayerDay = location && computeCurrentPrayerDay(location, nowMs);
  const prayerDate = prayerDay?.date ?? today;
  const isAfterMaghrib = prayerDay !== null && nowMs >= prayerDay.times.maghrib.getTime();
  const isNight = isAfterMaghrib || (prayerDay !== null && nowMs < prayerDay.times.fajr.getTime());

  // A Hijri day is a night and the daytime that follows it.
  const daytimeDate = isAfterMaghrib ? addDays(prayerDate, 1) : prayerDate;
  const nextDawnDate = isNight ? daytimeDate : addDays(daytimeDate, 1);
  const hijriDate = resolveHijriDate(overrides, daytimeDate);
  const ramadan = resolveRamadanPeriod(overrides, hijriDate.year);
  const fastDate = [prayerDate, daytimeDate].find((date) => isDateInPeriod(ramadan, date));

  return {
    today,
    hijriDate,
    isHijriDateEstimated: isMonthEstimated(hijriDate.month, ramadan),
    ramadan,
    prayerDay,
    fast: location && fastDate ? getFastStatus(computePrayerDay(location, fastDate), nowMs) : null,
    isNight,
    nightNumber: isDateInPeriod(ramadan, nextDawnDate) ? getRamadanDayNumber(ramadan, nextDawnDate) : null,
  };
}
