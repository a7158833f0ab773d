import type { PrayerLocation, RamadanDates } from '@campus/domain';
import type { Generated } from 'kysely';

export interface PrayerTables {
  /** Holds at most one row. */
  prayerLocation: PrayerLocation & { isSingleton: Generated<boolean> };
  ramadanAnnouncements: RamadanDates;
}
