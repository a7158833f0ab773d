import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/account-tables.ts';
import type { AnalyticsTables } from './tables/analytics-tables.ts';
import type { AttendanceTables } from './tables/attendance-tables.ts';
import type { PrayerTables } from './tables/prayer-tables.ts';
import type { SyncTables } from './tables/sync-tables.ts';
import type { TermTables } from './tables/term-tables.ts';

export type Tables = AccountTables &
  AnalyticsTables &
  AttendanceTables &
  PrayerTables &
  SyncTables &
  TermTables;

/** The connection pool or a transaction; repositories accept either. */
export type Database = Kysely<Tables>;
