// Each statement takes its rows as one JSON parameter, because PostgreSQL accepts at most 65,535 parameters.
import type { ScheduleInput } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema.ts';
import { translateUniqueViolation } from '../../../database/unique-violation.ts';
import type { CoursePlan } from './timetable-plan.ts';

export async function upsertCourses(
  database: Database,
  termId: string,
  courses: CoursePlan['course'][],
): Promise<void> {
  await sql`
    insert into courses (term_id, id, code, name, class_group, late_after_minutes)
    select ${termId}, course.* from json_to_recordset(${JSON.stringify(courses)})
      as course (id uuid, "courseCode" text, "courseName" text, "classGroup" text, "lateAfterMinutes" integer)
    on conflict (id) do update set name = excluded.name, late_after_minutes = excluded.late_after_minutes
  `.execute(database);
}

export async function insertLecturers(
  database: Database,
  lecturers: { courseId: string; userId: string }[],
): Promise<void> {
  await sql`
    insert into course_lecturers (course_id, user_id)
    select * from json_to_recordset(${JSON.stringify(lecturers)}) as lecturer ("courseId" uuid, "userId" uuid)
    on conflict do nothing
  `.execute(database);
}

export async function upsertSchedules(
  database: Database,
  schedules: (ScheduleInput & { id: string; courseId: string })[],
): Promise<void> {
  await sql`
    insert into weekly_schedules (id, course_id, area_id, weekday, start_time, end_time)
    select * from json_to_recordset(${JSON.stringify(schedules)})
      as schedule (id uuid, "courseId" uuid, "areaId" uuid, weekday integer, "startTime" text, "endTime" text)
    on conflict (id) do update
    set (area_id, weekday, start_time, end_time)
      = (excluded.area_id, excluded.weekday, excluded.start_time, excluded.end_time)
  `
    .execute(database)
    .catch(
      translateUniqueViolation(
        'schedule_exists',
        'a schedule with the same weekday and startTime was added during the import',
      ),
    );
}
