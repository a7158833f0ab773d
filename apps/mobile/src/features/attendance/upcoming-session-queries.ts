import {
  getCalendarDate,
  MINUTE_MS,
  SECOND_MS,
  upcomingSessionsSchema,
  type UpcomingSessions,
} from '@campus/domain';
import { DateTime } from 'luxon';
import { useCachedApiQuery, type CachedQuery } from '../../api/use-cached-api-query';
import { useNowMs } from '../../device/use-now';

export const SESSIONS_RESOURCE = 'sessions';

const UPCOMING_SESSIONS = { resource: SESSIONS_RESOURCE, path: '/sessions', schema: upcomingSessionsSchema };
const REFETCH_INTERVAL_MS = 2 * MINUTE_MS;
const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function useUpcomingSessions(): CachedQuery<UpcomingSessions> {
  return useCachedApiQuery({ ...UPCOMING_SESSIONS, refetchIntervalMs: REFETCH_INTERVAL_MS });
}

/** Reads the sessions that `useUpcomingSessions` stored, without a request. */
export function useStoredSessions(): CachedQuery<UpcomingSessions> {
  return useCachedApiQuery({ ...UPCOMING_SESSIONS, isEnabled: false });
}

export interface CampusTime {
  nowMs: number;
  today: string;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  /** Converts a time on the phone's clock to ISO 8601 in server time, with the campus's UTC offset. */
  toCampusInstant: (phoneTimeMs: number) => string;
}

/** Applies the last known clock offset and UTC offset, so that a wrong phone clock or time zone has no effect. */
export function useCampusTime(): CampusTime {
  const { data, receivedAtMs } = useStoredSessions();
  const phoneNowMs = useNowMs(CLOCK_INTERVAL_MS);
  const serverTime = data && DateTime.fromISO(data.serverTime, { setZone: true });
  const clockOffsetMs = serverTime && receivedAtMs ? serverTime.toMillis() - receivedAtMs : 0;

  function toCampusInstant(phoneTimeMs: number): string {
    return DateTime.fromMillis(phoneTimeMs + clockOffsetMs, { zone: serverTime?.zone }).toString();
  }

  return {
    nowMs: phoneNowMs + clockOffsetMs,
    today: getCalendarDate(toCampusInstant(phoneNowMs)),
    clockOffsetMs,
    toCampusInstant,
  };
}
