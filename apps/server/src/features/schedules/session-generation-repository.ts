// Every statement here is restricted to sessions that have not started.
import type { Area } from '@campus/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CampusTime } from '../../campus-time.ts';
import type { Database } from '../../database/schema.ts';

/** The future sessions that the courses' weekly schedules call for. */
function selectOccurrences(courseIds: string[], { now, timeZone }: CampusTime): RawBuilder<unknown> {
  return sql`
    select schedule.id as schedule_id, schedule.course_id, schedule.area_id, day.date, starts_at, ends_at
    from weekly_schedules as schedule
    join courses on courses.id = schedule.course_id
    join terms on terms.id = courses.term_id
    cross join lateral (
      select terms.start_date + day_offset as date
      from generate_series(
        (schedule.weekday - extract(isodow from terms.start_date)::integer + 7) % 7,
        terms.end_date - terms.start_date,
        7
      ) as day_offset
    ) as day
    cross join lateral (
      select
        (day.date + schedule.start_time::time) at time zone ${timeZone} as starts_at,
        (day.date + schedule.end_time::time) at time zone ${timeZone} as ends_at
    ) as session_window
    where schedule.course_id = any(${courseIds})
      and to_char(day.date, 'YYYY-MM-DD') <> all(terms.holidays)
      and starts_at > ${now} and ends_at > starts_at
  `;
}

/**
 * Makes the courses' future sessions match their weekly schedules, term dates and holidays.
 * A session that staff cancelled or rescheduled keeps its `scheduled_date`, so it is not generated again.
 */
export async function reconcileSessions(
  transaction: Database,
  courseIds: string[],
  campusTime: CampusTime,
): Promise<void> {
  const occurrences = selectOccurrences(courseIds, campusTime);
  await sql`
    delete from attendance_sessions
    where (schedule_id, scheduled_date) in (
      select schedule_id, scheduled_date from attendance_sessions
      where course_id = any(${courseIds}) and starts_at > ${campusTime.now} and date = scheduled_date
      except
      select schedule_id, date from (${occurrences}) as occurrence
    )
  `.execute(transaction);
  await sql`
    insert into attendance_sessions as session
      (schedule_id, scheduled_date, course_id, area_id, lat, lng, radius_m, date, starts_at, ends_at)
    select schedule_id, date, course_id, area_id, lat, lng, radius_m, date, starts_at, ends_at
    from (${occurrences}) as occurrence
    join areas on areas.id = occurrence.area_id
    on conflict (schedule_id, scheduled_date) do update
    set starts_at = excluded.starts_at, ends_at = excluded.ends_at
    where session.starts_at > ${campusTime.now} and not session.is_rescheduled
      and (session.starts_at, session.ends_at) <> (excluded.starts_at, excluded.ends_at)
  `.execute(transaction);
}

/** Leaves a session that staff moved to a third area where it is. */
export async function moveGeneratedSessions(
  transaction: Database,
  schedule: { id: string; areaId: string },
  newArea: Area,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('attendanceSessions')
    .set({ areaId: newArea.id, lat: newArea.lat, lng: newArea.lng, radiusM: newArea.radiusM })
    .where('scheduleId', '=', schedule.id)
    .where('areaId', '=', schedule.areaId)
    .where('startsAt', '>', now)
    .execute();
}

export async function deleteGeneratedSessions(
  transaction: Database,
  scheduleId: string,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom('attendanceSessions')
    .where('scheduleId', '=', scheduleId)
    .where('startsAt', '>', now)
    .execute();
}
