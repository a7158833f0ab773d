import {
  addDays,
  getLocalDate,
  listUtcOffsetPeriods,
  type PrayerLocation,
  type PrayerSettings,
  type RamadanDates,
} from '@campus/domain';
import type { ServerContext } from '../../server-context.ts';
import * as prayerSettingsRepository from './prayer-settings-repository.ts';

// The app's timetable reaches from the previous month to 12 months ahead.
const PAST_OFFSET_DAY_COUNT = 62;
const FUTURE_OFFSET_DAY_COUNT = 400;

export async function getPrayerSettings({
  database,
  clock,
  campusTimeZone,
}: ServerContext): Promise<PrayerSettings> {
  const today = getLocalDate(clock.getNowMs(), campusTimeZone);
  return {
    location: (await prayerSettingsRepository.findLocation(database)) ?? null,
    utcOffsets: listUtcOffsetPeriods(
      campusTimeZone,
      addDays(today, -PAST_OFFSET_DAY_COUNT),
      addDays(today, FUTURE_OFFSET_DAY_COUNT),
    ),
    announcements: await prayerSettingsRepository.listAnnouncements(database),
  };
}

export function saveLocation({ database }: ServerContext, location: PrayerLocation): Promise<void> {
  return prayerSettingsRepository.upsertLocation(database, location);
}

export function saveAnnouncement({ database }: ServerContext, dates: RamadanDates): Promise<void> {
  return prayerSettingsRepository.upsertAnnouncement(database, dates);
}
