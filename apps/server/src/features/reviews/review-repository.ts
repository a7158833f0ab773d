import type { CheckInFlag } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { selectCheckIns, type CheckInRow } from '../check-ins/check-in-repository.ts';

export type StaffCheckInRow = CheckInRow & {
  fullName: string;
  studentNumber: string;
  allFlags: CheckInFlag[];
};

interface ReviewFilter {
  sessionId: string;
  after: { isUnflagged: boolean; takenAt: string; id: string } | undefined;
  limit: number;
}

interface Rejection {
  rejectReason: string;
  reviewedBy: string;
  reviewedAt: Date;
}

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

  let query = database.selectFrom(sessionCheckIns.as('sessionCheckIns')).selectAll();
  if (after)
    query = query.where(sortKey, '>', sql`(${after.isUnflagged}, ${new Date(after.takenAt)}, ${after.id})`);
  return query.orderBy(sortKey).limit(limit).execute();
}

/** Leaves a check-in that is already rejected unchanged. */
export async function rejectCheckIn(database: Database, id: string, rejection: Rejection): Promise<void> {
  await database
    .updateTable('checkIns')
    .set({ ...rejection, status: 'rejected' })
    .where('id', '=', id)
    .where('status', '=', 'accepted')
    .execute();
}
