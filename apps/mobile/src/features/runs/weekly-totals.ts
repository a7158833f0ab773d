import { getLocalDate, type RunTotals } from '@campus/domain';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { LocalDatabase } from '../../database/local-schema';

const WEEK_COUNT = 6;

export interface WeekTotals extends RunTotals {
  /** The week's Monday. */
  startDate: string;
  runCount: number;
}

async function sumWeek(database: LocalDatabase, weekStart: DateTime): Promise<WeekTotals> {
  const totals = await database
    .selectFrom('runSummaries')
    .select([
      sql<number>`total(distance_m)`.as('distanceM'),
      sql<number>`total(moving_seconds)`.as('movingSeconds'),
      sql<number>`count(*)`.as('runCount'),
    ])
    .where('startedAtMs', '>=', weekStart.toMillis())
    .where('startedAtMs', '<', weekStart.plus({ weeks: 1 }).toMillis())
    .executeTakeFirstOrThrow();
  return { ...totals, startDate: getLocalDate(weekStart.toMillis()) };
}

/** Lists the recent weeks in the phone's time zone. The last one contains `today`. */
export function listWeeklyTotals(database: LocalDatabase, today: string): Promise<WeekTotals[]> {
  const firstWeekStart = DateTime.fromISO(today)
    .startOf('week')
    .minus({ weeks: WEEK_COUNT - 1 });
  return Promise.all(
    Array.from({ length: WEEK_COUNT }, (_, index) =>
      sumWeek(database, firstWeekStart.plus({ weeks: index })),
    ),
  );
}
