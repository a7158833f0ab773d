import type {
  HoursChange,
  HoursChangeResult,
  Page,
  ScheduleInput,
  TimeSlot,
  WeeklySchedule,
} from '@campus/domain';
import { requireFound } from '../../api-error.ts';
import { getCampusTime } from '../../campus-time.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertManagesCourse } from '../access/access-policy.ts';
import { lockActiveArea } from '../areas/area-service.ts';
import type { Actor } from '../auth/auth-repository.ts';
import * as hoursRepository from './hours-repository.ts';
import * as scheduleRepository from './schedule-repository.ts';
import {
  deleteGeneratedSessions,
  moveGeneratedSessions,
  reconcileSessions,
} from './session-generation-repository.ts';

export async function listSchedules(
  { database }: ServerContext,
  actor: Actor,
  courseId: string,
): Promise<Page<WeeklySchedule>> {
  await assertManagesCourse(database, actor, courseId);
  return { items: await scheduleRepository.listSchedules(database, courseId), nextCursor: null };
}

export function createSchedule(
  context: ServerContext,
  courseId: string,
  input: ScheduleInput,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockActiveArea(transaction, input.areaId);
    await scheduleRepository.insertSchedule(transaction, courseId, input);
    await reconcileSessions(transaction, [courseId], getCampusTime(context));
  });
}

export function updateSchedule(context: ServerContext, id: string, input: ScheduleInput): Promise<void> {
  const campusTime = getCampusTime(context);
  return context.database.transaction().execute(async (transaction) => {
    const { courseId, areaId } = requireFound(
      await scheduleRepository.lockSchedule(transaction, id),
      'schedule',
      id,
    );
    if (input.areaId !== areaId)
      await moveGeneratedSessions(
        transaction,
        { id, areaId },
        await lockActiveArea(transaction, input.areaId),
        campusTime.now,
      );
    await scheduleRepository.updateSchedule(transaction, id, input);
    await reconcileSessions(transaction, [courseId], campusTime);
  });
}

export function deleteSchedule(context: ServerContext, id: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await deleteGeneratedSessions(transaction, id, getCampusTime(context).now);
    await scheduleRepository.deleteSchedule(transaction, id);
  });
}

export async function listTimeSlots(
  context: ServerContext,
  actor: Actor,
  courseId: string | null,
): Promise<Page<TimeSlot>> {
  return {
    items: await hoursRepository.listTimeSlots(context.database, actor, courseId, getCampusTime(context)),
    nextCursor: null,
  };
}

export async function changeHours(
  context: ServerContext,
  actor: Actor,
  change: HoursChange,
): Promise<HoursChangeResult> {
  if (change.courseId) await assertManagesCourse(context.database, actor, change.courseId);
  return {
    sessionCount: await hoursRepository.changeHours(context.database, actor, change, getCampusTime(context)),
  };
}
