import type { ScheduleInput, WeeklySchedule } from '@campus/domain';
import type { Database } from '../../database/schema.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';

const translateConflict = translateUniqueViolation(
  'schedule_exists',
  'weekday and startTime already belong to a schedule of this course',
);

export function listSchedules(database: Database, courseId: string): Promise<WeeklySchedule[]> {
  return database
    .selectFrom('weeklySchedules')
    .innerJoin('areas', 'areas.id', 'weeklySchedules.areaId')
    .select(['weeklySchedules.id', 'areaId', 'areas.name as areaName', 'weekday', 'startTime', 'endTime'])
    .where('courseId', '=', courseId)
    .orderBy('weekday')
    .orderBy('startTime')
    .execute();
}

export function lockSchedule(
  transaction: Database,
  id: string,
): Promise<{ courseId: string; areaId: string } | undefined> {
  return transaction
    .selectFrom('weeklySchedules')
    .select(['courseId', 'areaId'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertSchedule(
  database: Database,
  courseId: string,
  schedule: ScheduleInput,
): Promise<void> {
  await database
    .insertInto('weeklySchedules')
    .values({ ...schedule, courseId })
    .execute()
    .catch(translateConflict);
}

export async function updateSchedule(database: Database, id: string, schedule: ScheduleInput): Promise<void> {
  await database
    .updateTable('weeklySchedules')
    .set(schedule)
    .where('id', '=', id)
    .execute()
    .catch(translateConflict);
}

export async function deleteSchedule(database: Database, id: string): Promise<void> {
  await database.deleteFrom('weeklySchedules').where('id', '=', id).execute();
}
