import type { HoursChange, TimeSlot } from '@campus/domain';
import { sql, type RawBuilder } from 'kysely';
import type { CampusTime } from '../../campus-time.ts';
import type { Database } from '../../database/schema.ts';
import { matchManagedCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';

function formatLocalTime(column: 'startsAt' | 'endsAt', timeZone: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${timeZone}, 'HH24:MI')`;
}

/** Future sessions of one course or, when `courseId` is null, of every course that `actor` manages. */
function matchChangeableSessions(actor: Actor, courseId: string | null, now: Date): RawBuilder<boolean> {
  return sql`
    starts_at > ${now} and not is_cancelled
    and course_id = coalesce(${courseId}, course_id) and ${matchManagedCourse(actor, sql.ref('attendanceSessions.courseId'))}
  `;
}

export function listTimeSlots(
  database: Database,
  actor: Actor,
  courseId: string | null,
  { now, timeZone }: CampusTime,
): Promise<TimeSlot[]> {
  const windows = database
    .selectFrom('attendanceSessions')
    .select(['startsAt', 'endsAt'])
    .distinct()
    .where(matchChangeableSessions(actor, courseId, now));
  return database
    .selectFrom(windows.as('windows'))
    .select([
      formatLocalTime('startsAt', timeZone).as('startTime'),
      formatLocalTime('endsAt', timeZone).as('endTime'),
    ])
    .distinct()
    .orderBy('startTime')
    .orderBy('endTime')
    .execute();
}

/** Resolves to the number of changed sessions. Skips a session whose new start would be in the past. */
export async function changeHours(
  database: Database,
  actor: Actor,
  change: HoursChange,
  { now, timeZone }: CampusTime,
): Promise<number> {
  const resolveTime = (time: string): RawBuilder<Date> =>
    sql`((date + ${time}::time) at time zone ${timeZone})`;
  const startsAt = resolveTime(change.startTime);
  const endsAt = resolveTime(change.endTime);
  const result = await database
    .updateTable('attendanceSessions')
    .set({ startsAt, endsAt, isRescheduled: true })
    .where(matchChangeableSessions(actor, change.courseId, now))
    .where((builder) => builder.between('date', change.startDate, change.endDate))
    .where(formatLocalTime('startsAt', timeZone), '=', change.currentSlot.startTime)
    .where(formatLocalTime('endsAt', timeZone), '=', change.currentSlot.endTime)
    .where(startsAt, '>', now)
    .where(endsAt, '>', startsAt)
    .executeTakeFirstOrThrow();
  return Number(result.numUpdatedRows);
}
