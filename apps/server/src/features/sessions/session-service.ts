import {
  addDays,
  formatInstant,
  getLocalDate,
  getWindowPhase,
  resolveLocalTime,
  UPCOMING_DAY_COUNT,
  type Circle,
  type Page,
  type SessionInput,
  type StaffSession,
  type UpcomingSessions,
} from '@campus/domain';
import { ApiError, requireFound } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import * as areaRepository from '../areas/area-repository.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { toSession, toStaffSession } from './session-mapper.ts';
import * as sessionRepository from './session-repository.ts';

function resolveWindow(
  { date, startTime, endTime }: SessionInput,
  timeZone: string,
): { date: string; startsAt: Date; endsAt: Date } {
  const startsAt = resolveLocalTime(date, startTime, timeZone);
  const endsAt = resolveLocalTime(date, endTime, timeZone);
  if (endsAt <= startsAt) {
    throw new ApiError('invalid_request', `startTime ${startTime} is skipped by a clock change on ${date}`);
  }
  return { date, startsAt, endsAt };
}

async function copyActiveArea(transaction: Database, areaId: string): Promise<Circle & { areaId: string }> {
  const { lat, lng, radiusM, active } = requireFound(
    await areaRepository.lockArea(transaction, areaId),
    'area',
    areaId,
  );
  if (!active) throw new ApiError('area_inactive', `area ${areaId} is deactivated`);
  return { areaId, lat, lng, radiusM };
}

export async function listUpcomingSessions({
  database,
  clock,
  campusTimeZone,
}: ServerContext): Promise<UpcomingSessions> {
  const today = getLocalDate(clock.getNowMs(), campusTimeZone);
  const rows = await sessionRepository.listSessions(database, today, addDays(today, UPCOMING_DAY_COUNT));
  return {
    items: rows.map((row) => toSession(row, campusTimeZone)),
    nextCursor: null,
    serverTime: formatInstant(new Date(clock.getNowMs()), campusTimeZone),
  };
}

export async function listStaffSessions(context: ServerContext, date: string): Promise<Page<StaffSession>> {
  const rows = await sessionRepository.listStaffSessions(context.database, date);
  return { items: rows.map((row) => toStaffSession(row, context.campusTimeZone)), nextCursor: null };
}

export async function getStaffSession(context: ServerContext, id: string): Promise<StaffSession> {
  const row = requireFound(await sessionRepository.findStaffSession(context.database, id), 'session', id);
  return toStaffSession(row, context.campusTimeZone);
}

export async function createSession(
  context: ServerContext,
  actor: Actor,
  input: SessionInput,
): Promise<StaffSession> {
  const window = resolveWindow(input, context.campusTimeZone);
  const { id } = await context.database.transaction().execute(async (transaction) => {
    const area = await copyActiveArea(transaction, input.areaId);
    return sessionRepository.insertSession(transaction, { ...window, ...area, createdBy: actor.userId });
  });
  return getStaffSession(context, id);
}

/** After a session has started, only its end time can change. */
export async function updateSession(
  context: ServerContext,
  id: string,
  input: SessionInput,
): Promise<StaffSession> {
  const window = resolveWindow(input, context.campusTimeZone);
  await context.database.transaction().execute(async (transaction) => {
    const session = requireFound(await sessionRepository.findSession(transaction, id), 'session', id);
    if (session.isCancelled) throw new ApiError('session_cancelled', `session ${id} is cancelled`);

    const hasStarted = getWindowPhase(session, context.clock.getNowMs()) !== 'upcoming';
    const hasNewArea = input.areaId !== session.areaId;
    const hasNewStart = window.startsAt.getTime() !== session.startsAt.getTime();
    if (hasStarted && (hasNewArea || hasNewStart)) {
      throw new ApiError('session_started', `session ${id} has started, so only endTime can change`);
    }
    const area = hasNewArea ? await copyActiveArea(transaction, input.areaId) : {};
    await sessionRepository.updateSession(transaction, id, { ...window, ...area });
  });
  return getStaffSession(context, id);
}

export async function cancelSession(context: ServerContext, id: string): Promise<StaffSession> {
  await sessionRepository.updateSession(context.database, id, { isCancelled: true });
  return getStaffSession(context, id);
}
