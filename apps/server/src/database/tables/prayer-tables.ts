export type PrayerTables = object;
