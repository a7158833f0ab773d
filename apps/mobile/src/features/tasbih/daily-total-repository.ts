import {
  addDays,
  computeDayDifference,
  getTasbihDayDate,
  listConsecutiveDates,
  sumCounts,
  type TasbihDay,
} from '@campus/domain';
import { sql, type Insertable } from 'kysely';
import type { LocalDatabase, LocalTables } from '../../database/local-schema';
import type { StoredRecord } from '../../sync/record-repository';

const WEEK_DAY_COUNT = 7;

export interface DailyTotal {
  date: string;
  total: number;
}

/** Sums the replicas of each date. When they recorded different targets, the lowest applies. */
function computeTotalRows(records: StoredRecord<TasbihDay>[]): Insertable<LocalTables['tasbihTotals']>[] {
  const daysByDate = new Map<string, { total: number; target: number }>();
  for (const { id, data } of records) {
    const date = getTasbihDayDate(id);
    const { total, target } = daysByDate.get(date) ?? { total: 0, target: Infinity };
    daysByDate.set(date, {
      total: total + sumCounts(data.counts),
      target: Math.min(target, data.dailyTarget),
    });
  }
  return [...daysByDate].map(([date, { total, target }]) => ({
    date,
    total,
    isStreakDay: Number(total > 0 && total >= target),
  }));
}

/** Replaces the totals of the dates from `first` to `last`. `records` must hold every record of those dates. */
export async function storeDailyTotals(
  transaction: LocalDatabase,
  { first, last }: { first: string; last: string },
  records: StoredRecord<TasbihDay>[],
): Promise<void> {
  await transaction.deleteFrom('tasbihTotals').where('date', '>=', first).where('date', '<=', last).execute();
  if (records.length > 0)
    await transaction.insertInto('tasbihTotals').values(computeTotalRows(records)).execute();
  // is_streak_start depends on the previous date, so the date after `last` can change too.
  await sql`
    update tasbih_totals
    set is_streak_start = is_streak_day and not exists (
      select 1 from tasbih_totals as previous
      where previous.date = date(tasbih_totals.date, '-1 day') and previous.is_streak_day
    )
    where date between ${first} and date(${last}, '+1 day')`.execute(transaction);
}

/** Lists the seven dates that end with `today`, oldest first. */
export async function listWeekTotals(database: LocalDatabase, today: string): Promise<DailyTotal[]> {
  const dates = listConsecutiveDates(addDays(today, 1 - WEEK_DAY_COUNT), WEEK_DAY_COUNT);
  const rows = await database
    .selectFrom('tasbihTotals')
    .select(['date', 'total'])
    .where('date', 'in', dates)
    .execute();
  return dates.map((date) => rows.find((row) => row.date === date) ?? { date, total: 0 });
}

/** Counts the consecutive streak days that end with `today`, or with the day before while `today` is not yet one. */
export async function readStreakDayCount(database: LocalDatabase, today: string): Promise<number> {
  const streak = await database
    .selectFrom('tasbihTotals as lastDay')
    .select((builder) => [
      'lastDay.date as lastDate',
      builder
        .selectFrom('tasbihTotals')
        .select(({ fn }) => fn.max('tasbihTotals.date').as('date'))
        .where('tasbihTotals.isStreakStart', '=', 1)
        .whereRef('tasbihTotals.date', '<=', 'lastDay.date')
        .as('firstDate'),
    ])
    .where('lastDay.date', 'in', [addDays(today, -1), today])
    .where('lastDay.isStreakDay', '=', 1)
    .orderBy('lastDay.date', 'desc')
    .executeTakeFirst();
  if (!streak?.firstDate) return 0;
  return computeDayDifference(streak.firstDate, streak.lastDate) + 1;
}
