import { addDays, type AnalyticsEvent, type DailyUsage, type Page } from '@campus/domain';
import { getCampusDate } from '../../campus-time.ts';
import type { ServerContext } from '../../server-context.ts';
import * as analyticsRepository from './analytics-repository.ts';

const REPORTED_DAY_COUNT = 30;

/** Adds the event to its day's total. Single events are not stored. */
export function recordEvent(context: ServerContext, event: AnalyticsEvent): Promise<void> {
  return analyticsRepository.incrementTotal(context.database, {
    date: getCampusDate(context),
    reason: '',
    distanceM: 0,
    ...event,
  });
}

export async function listDailyUsage(context: ServerContext): Promise<Page<DailyUsage>> {
  const firstDate = addDays(getCampusDate(context), 1 - REPORTED_DAY_COUNT);
  return { items: await analyticsRepository.listDailyUsage(context.database, firstDate), nextCursor: null };
}
