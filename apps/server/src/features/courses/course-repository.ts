import type { Course, CourseChanges, CourseInput } from '@campus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { createSubstringPattern } from '../../database/substring-pattern.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';
import { matchManagedCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';

interface CourseFilter {
  search: string;
  after: Pick<Course, 'termStartDate' | 'name' | 'classGroup' | 'id'> | undefined;
  limit: number;
}

const translateConflict = translateUniqueViolation(
  'course_exists',
  'code and classGroup already belong to a course of this term',
);

const LECTURERS = sql<Course['lecturers']>`(
  select coalesce(json_agg(json_build_object('id', users.id, 'fullName', full_name) order by full_name), '[]')
  from course_lecturers join users on users.id = course_lecturers.user_id
  where course_id = courses.id
)`;

function selectCourses(database: Database): SelectQueryBuilder<Tables, 'courses' | 'terms', Course> {
  return database
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .selectAll('courses')
    .select([
      'terms.name as termName',
      'terms.startDate as termStartDate',
      'terms.minimumPercent',
      LECTURERS.as('lecturers'),
    ])
    .orderBy('terms.startDate', 'desc')
    .orderBy('courses.name')
    .orderBy('courses.classGroup')
    .orderBy('courses.id');
}

export function findCourse(database: Database, id: string): Promise<Course | undefined> {
  return selectCourses(database).where('courses.id', '=', id).executeTakeFirst();
}

export function searchManagedCourses(
  database: Database,
  actor: Actor,
  { search, after, limit }: CourseFilter,
): Promise<Course[]> {
  const pattern = createSubstringPattern(search);
  let query = selectCourses(database)
    .where(matchManagedCourse(actor, sql.ref('courses.id')))
    .where((builder) =>
      builder('courses.name', 'ilike', pattern)
        .or('code', 'ilike', pattern)
        .or('classGroup', 'ilike', pattern),
    );
  if (after) {
    // The start date is on the opposite side because it sorts in descending order.
    query = query.where(sql<boolean>`
      (${after.termStartDate}::date, courses.name, class_group, courses.id)
      > (terms.start_date, ${after.name}, ${after.classGroup}, ${after.id})
    `);
  }
  return query.limit(limit).execute();
}

/** Lists the courses of the student's latest term that has started, and of every term that has not ended. */
export function listCurrentCourses(
  database: Database,
  rosterEntryId: string,
  today: string,
): Promise<Course[]> {
  const isEnrolled = sql<boolean>`courses.id in (
    select course_id from enrollments where roster_entry_id = ${rosterEntryId} and not isempty(dates)
  )`;
  const latestStartDate = database
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select((builder) => builder.fn.max('terms.startDate').as('startDate'))
    .where(isEnrolled)
    .where('terms.startDate', '<=', today);
  return selectCourses(database)
    .where(isEnrolled)
    .where((builder) => builder('terms.endDate', '>=', today).or('terms.startDate', '=', latestStartDate))
    .execute();
}

export async function listCourseIds(database: Database, termId: string): Promise<string[]> {
  const rows = await database.selectFrom('courses').select('id').where('termId', '=', termId).execute();
  return rows.map((row) => row.id);
}

export function insertCourse(database: Database, course: CourseInput): Promise<{ id: string }> {
  return database
    .insertInto('courses')
    .values(course)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(translateConflict);
}

export async function updateCourse(database: Database, id: string, changes: CourseChanges): Promise<void> {
  await database.updateTable('courses').set(changes).where('id', '=', id).execute().catch(translateConflict);
}

export async function deleteCourse(database: Database, id: string): Promise<void> {
  await database.deleteFrom('courses').where('id', '=', id).execute();
}

export async function insertLecturer(database: Database, courseId: string, userId: string): Promise<void> {
  await database
    .insertInto('courseLecturers')
    .values({ courseId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteLecturer(database: Database, courseId: string, userId: string): Promise<void> {
  await database
    .deleteFrom('courseLecturers')
    .where('courseId', '=', courseId)
    .where('userId', '=', userId)
    .execute();
}
