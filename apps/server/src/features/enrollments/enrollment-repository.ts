import type { EnrollmentChange } from '@campus/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';

function createOpenRange(fromDate: string): RawBuilder<string> {
  return sql`datemultirange(daterange(${fromDate}::date, null))`;
}

/**
 * From `today`, enrols each class group in its courses, and ends the enrolments of students who changed class.
 * Enrolments are stored rather than derived, so that a later class change leaves earlier attendance as it was.
 */
export async function reconcileClassEnrollments(transaction: Database, today: string): Promise<void> {
  const currentCourses = sql`(
    select courses.id, lower(class_group) as class_key
    from courses join terms on terms.id = courses.term_id
    where terms.end_date >= ${today}
  )`;
  await sql`
    insert into enrollments (course_id, roster_entry_id, dates, is_individual)
    select course.id, entry.id, ${createOpenRange(today)}, false
    from ${currentCourses} as course
    join roster_entries as entry on lower(entry.class_group) = course.class_key
    where not exists (
      select from enrollments
      where course_id = course.id and roster_entry_id = entry.id and (is_individual or upper_inf(dates))
    )
    on conflict (course_id, roster_entry_id) do update set dates = enrollments.dates + excluded.dates
  `.execute(transaction);
  await sql`
    update enrollments set dates = dates - ${createOpenRange(today)}
    from ${currentCourses} as course, roster_entries as entry
    where course_id = course.id and roster_entry_id = entry.id
      and lower(entry.class_group) <> course.class_key and upper_inf(dates) and not is_individual
  `.execute(transaction);
}

/** Dates before `fromDate` keep their state. */
export async function changeEnrollment(
  database: Database,
  courseId: string,
  { rosterEntryId, isEnrolled, fromDate }: EnrollmentChange,
): Promise<void> {
  const laterDates = createOpenRange(fromDate);
  const enrolledDates = isEnrolled ? laterDates : sql<string>`datemultirange()`;
  await database
    .insertInto('enrollments')
    .values({ courseId, rosterEntryId, dates: enrolledDates, isIndividual: true })
    .onConflict((conflict) =>
      conflict
        .columns(['courseId', 'rosterEntryId'])
        .doUpdateSet({ dates: sql`enrollments.dates - ${laterDates} + excluded.dates`, isIndividual: true }),
    )
    .execute();
}
