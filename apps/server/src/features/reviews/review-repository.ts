import type { CheckIn, CheckInFlag, Decision } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';
import { selectCheckIns, type CheckInRow } from '../check-ins/check-in-repository.ts';
import { selectDecisions } from '../decisions/decision-repository.ts';

export type StaffCheckInRow = CheckInRow & {
  fullName: string;
  studentNumber: string;
  allFlags: CheckInFlag[];
  decisions: Decision[];
};

interface ReviewFilter {
  sessionId: string;
  after: { isUnflagged: boolean; takenAt: string; id: string } | undefined;
  limit: number;
}

export type Review = Pick<CheckIn, 'status' | 'rejectReason'>;

// Computed on read, so that two parallel uploads cannot miss each other.
const ALL_FLAGS = sql<CheckInFlag[]>`
  check_ins.flags
  || array(
    select 'shared_device'::text from check_ins as other
    where other.session_id = check_ins.session_id
      and other.installation_id = check_ins.installation_id
      and other.user_id <> check_ins.user_id
    limit 1
  )
  || array(
    select 'duplicate_photo'::text from check_ins as other
    where other.photo_hash = check_ins.photo_hash
      and other.id <> check_ins.id
      and other.received_at <= check_ins.received_at
    limit 1
  )
`;

/** Lists flagged check-ins first, and each group in the order taken. */
export function listSessionCheckIns(
  database: Database,
  { sessionId, after, limit }: ReviewFilter,
): Promise<StaffCheckInRow[]> {
  const sessionCheckIns = selectCheckIns(database)
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .select(['users.fullName', 'users.studentNumber', ALL_FLAGS.as('allFlags')])
    .where('sessionId', '=', sessionId);
  const sortKey = sql`(cardinality(all_flags) = 0, taken_at, id)`;

  let query = database
    .selectFrom(sessionCheckIns.as('sessionCheckIns'))
    .selectAll()
    .select(selectDecisions(sql`check_in_id = session_check_ins.id`).as('decisions'));
  if (after)
    query = query.where(sortKey, '>', sql`(${after.isUnflagged}, ${new Date(after.takenAt)}, ${after.id})`);
  return query.orderBy(sortKey).limit(limit).execute();
}

/** Resolves to false when the check-in already has the review's status. */
export async function applyReview(database: Database, id: string, review: Review): Promise<boolean> {
  const result = await database
    .updateTable('checkIns')
    .set(review)
    .where('id', '=', id)
    .where('status', '<>', review.status)
    .executeTakeFirstOrThrow()
    .catch(
      translateUniqueViolation(
        'checked_in_again',
        `student has checked in again since check-in ${id} was rejected`,
      ),
    );
  return result.numUpdatedRows === 1n;
}
