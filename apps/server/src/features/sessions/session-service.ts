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
import { assertManagesCourse } from '../access/access-policy.ts';
import { lockActiveArea } from '../areas/area-service.ts';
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
  const { lat, lng, radiusM } = await lockActiveArea(transaction, areaId);
  return { areaId, lat, lng, radiusM };
}

/** A course session placed in the past would make its whole class absent. */
function assertNotEnded({ clock }: ServerContext, endsAt: Date): void {
  if (endsAt.getTime() <= clock.getNowMs()) {
    throw new ApiError(
      'session_in_past',
      `a course session must end in the future, received ${endsAt.toISOString()}`,
    );
  }
}

export async function getManagedSession(
  database: Database,
  actor: Actor,
  id: string,
): Promise<sessionRepository.SessionRow> {
  const session = requireFound(await sessionRepository.findSession(database, id), 'session', id);
  await assertManagesCourse(database, actor, session.courseId);
  return session;
}

export async function listUpcomingSessions(
  { database, clock, campusTimeZone }: ServerContext,
  userId: string,
): Promise<UpcomingSessions> {
  const today = getLocalDate(clock.getNowMs(), campusTimeZone);
  const rows = await sessionRepository.listUserSessions(
    database,
    userId,
    today,
    addDays(today, UPCOMING_DAY_COUNT),
  );
  return {
    items: rows.map((row) => toSession(row, campusTimeZone)),
    nextCursor: null,
    serverTime: formatInstant(new Date(clock.getNowMs()), campusTimeZone),
  };
}

export async function listStaffSessions(
  context: ServerContext,
  actor: Actor,
  filter: sessionRepository.StaffSessionFilter,
): Promise<Page<StaffSession>> {
  if ('courseId' in filter) await assertManagesCourse(context.database, actor, filter.courseId);
  const rows = await sessionRepository.listStaffSessions(context.database, actor, filter);
  return { items: rows.map((row) => toStaffSession(row, context.campusTimeZone)), nextCursor: null };
}

export async function getStaffSession(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<StaffSession> {
  const row = requireFound(await sessionRepository.findStaffSession(context.database, id), 'session', id);
  await assertManagesCourse(context.database, actor, row.courseId);
  return toStaffSession(row, context.campusTimeZone);
}

export async function createSession(
  context: ServerContext,
  actor: Actor,
  input: SessionInput,
): Promise<StaffSession> {
  const { courseId } = input;
  await assertManagesCourse(context.database, actor, courseId);
  const window = resolveWindow(input, context.campusTimeZone);
  if (courseId) assertNotEnded(context, window.endsAt);
  const { id } = await context.database.transaction().execute(async (transaction) => {
    const area = await copyActiveArea(transaction, input.areaId);
    return sessionRepository.insertSession(transaction, {
      ...window,
      ...area,
      courseId,
      createdBy: actor.userId,
    });
  });
  return getStaffSession(context, actor, id);
}

/** After a session has started, only its end time can change. */
export async function updateSession(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: SessionInput,
): Promise<StaffSession> {
  const window = resolveWindow(input, context.campusTimeZone);
  await context.database.transaction().execute(async (transaction) => {
    const session = await getManagedSession(transaction, actor, id);
    if (session.isCancelled) throw new ApiError('session_cancelled', `session ${id} is cancelled`);

    const hasStarted = getWindowPhase(session, context.clock.getNowMs()) !== 'upcoming';
    const hasNewArea = input.areaId !== session.areaId;
    const hasNewStart = window.startsAt.getTime() !== session.startsAt.getTime();
    if (hasStarted && (hasNewArea || hasNewStart)) {
      throw new ApiError('session_started', `session ${id} has started, so only endTime can change`);
    }
    if (session.courseId && !hasStarted) assertNotEnded(context, window.endsAt);

    const area = hasNewArea ? await copyActiveArea(transaction, input.areaId) : {};
    const isRescheduled =
      session.isRescheduled || hasNewStart || window.endsAt.getTime() !== session.endsAt.getTime();
    await sessionRepository.updateSession(transaction, id, { ...window, ...area, isRescheduled });
  });
  return getStaffSession(context, actor, id);
}

export async function cancelSession(context: ServerContext, actor: Actor, id: string): Promise<StaffSession> {
  await getManagedSession(context.database, actor, id);
  await sessionRepository.updateSession(context.database, id, { isCancelled: true });
  return getStaffSession(context, actor, id);
}
