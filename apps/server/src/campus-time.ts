import { getLocalDate } from '@campus/domain';
import type { ServerContext } from './server-context.ts';

export interface CampusTime {
  now: Date;
  timeZone: string;
}

export function getCampusTime({ clock, campusTimeZone }: ServerContext): CampusTime {
  return { now: new Date(clock.getNowMs()), timeZone: campusTimeZone };
}

/** Returns today's YYYY-MM-DD date at the campus. */
export function getCampusDate({ clock, campusTimeZone }: ServerContext): string {
  return getLocalDate(clock.getNowMs(), campusTimeZone);
}
