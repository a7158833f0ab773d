import type { PrayerLocation, RamadanDates } from '@campus/domain';
import type { Database } from '../../database/schema.ts';

export function findLocation(database: Database): Promise<PrayerLocation | undefined> {
  return database
    .selectFrom('prayerLocation')
    .select(['lat', 'lng', 'method', 'isHighland', 'adjustments'])
    .executeTakeFirst();
}

export async function upsertLocation(database: Database, location: PrayerLocation): Promise<void> {
  await database
    .insertInto('prayerLocation')
    .values(location)
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(location))
    .execute();
}

export function listAnnouncements(database: Database): Promise<RamadanDates[]> {
  return database.selectFrom('ramadanAnnouncements').selectAll().orderBy('hijriYear').execute();
}

export async function upsertAnnouncement(database: Database, dates: RamadanDates): Promise<void> {
  await database
    .insertInto('ramadanAnnouncements')
    .values(dates)
    .onConflict((conflict) => conflict.column('hijriYear').doUpdateSet(dates))
    .execute();
}
