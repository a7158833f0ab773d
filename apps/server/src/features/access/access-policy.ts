// The one access policy of staff routes: an administrator manages everything, and a lecturer their own courses.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import type { Actor } from '../auth/auth-repository.ts';

/** A SQL condition that holds when `actor` manages the course with the id `courseId`. */
export function matchManagedCourse(actor: Actor, courseId: Expression<unknown>): RawBuilder<boolean> {
  if (actor.isAdmin) return sql`true`;
  return sql`${courseId} in (select course_id from course_lecturers where user_id = ${actor.userId})`;
}

async function evaluateCondition(database: Database, condition: RawBuilder<boolean>): Promise<boolean> {
  const { rows } = await sql`select where ${condition}`.execute(database);
  return rows.length > 0;
}

/** A null `courseId` stands for a session without a course, which only administrators manage. */
export async function canManageCourse(
  database: Database,
  actor: Actor,
  courseId: string | null,
): Promise<boolean> {
  return actor.isAdmin || evaluateCondition(database, matchManagedCourse(actor, sql`${courseId}::uuid`));
}

export async function assertManagesCourse(
  database: Database,
  actor: Actor,
  courseId: string | null,
): Promise<void> {
  if (!(await canManageCourse(database, actor, courseId)))
    throw new ApiError('forbidden', `user ${actor.userId} is not a lecturer of this course`);
}

export async function assertIsStaff(database: Database, actor: Actor): Promise<void> {
  const isStaff =
    actor.isAdmin ||
    (await evaluateCondition(
      database,
      sql`exists (select from course_lecturers where user_id = ${actor.userId})`,
    ));
  if (!isStaff) throw new ApiError('forbidden', 'route requires a lecturer or an administrator');
}
