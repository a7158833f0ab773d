import type { AnalyticsEvent, DailyUsage } from '@campus/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';

function sumEvents(name: AnalyticsEvent['name']): RawBuilder<number> {
  return sql`coalesce(sum(event_count) filter (where name = ${name}), 0)`;
}

export async function incrementTotal(
  database: Database,
  event: Omit<Tables['analyticsTotals'], 'eventCount'>,
): Promise<void> {
  await database
    .insertInto('analyticsTotals')
    .values({ ...event, eventCount: 1 })
    .onConflict((conflict) =>
      conflict.columns(['date', 'name', 'reason']).doUpdateSet({
        eventCount: sql`analytics_totals.event_count + 1`,
        distanceM: sql`analytics_totals.distance_m + excluded.distance_m`,
      }),
    )
    .execute();
}

export function listDailyUsage(database: Database, firstDate: string): Promise<DailyUsage[]> {
  return database
    .selectFrom('analyticsTotals')
    .select([
      'date',
      sumEvents('checkin_submitted').as('submittedCheckInCount'),
      sumEvents('checkin_rejected').as('rejectedCheckInCount'),
      sumEvents('run_finished').as('finishedRunCount'),
      sumEvents('tasbih_target_reached').as('reachedTargetCount'),
      sql<number>`sum(distance_m)`.as('runDistanceM'),
    ])
    .where('date', '>=', firstDate)
    .groupBy('date')
    .orderBy('date', 'desc')
    .execute();
}
