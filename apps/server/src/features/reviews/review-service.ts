import {
  formatInstant,
  idSchema,
  instantSchema,
  type CheckIn,
  type Page,
  type StaffCheckIn,
} from '@campus/domain';
import * as v from 'valibot';
import { requireFound } from '../../api-error.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertManagesCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { toCheckIn } from '../check-ins/check-in-mapper.ts';
import * as checkInRepository from '../check-ins/check-in-repository.ts';
import { insertDecision, toDecisions } from '../decisions/decision-repository.ts';
import { getManagedSession } from '../sessions/session-service.ts';
import * as reviewRepository from './review-repository.ts';

const PAGE_SIZE = 200;
const sortKeySchema = v.object({ isUnflagged: v.boolean(), takenAt: instantSchema, id: idSchema });

function toStaffCheckIn(row: reviewRepository.StaffCheckInRow, timeZone: string): StaffCheckIn {
  return {
    ...toCheckIn(row, timeZone),
    fullName: row.fullName,
    studentNumber: row.studentNumber,
    receivedAt: formatInstant(row.receivedAt, timeZone),
    flags: row.allFlags,
    decisions: toDecisions(row.decisions, timeZone),
  };
}

export async function listSessionCheckIns(
  { database, campusTimeZone }: ServerContext,
  actor: Actor,
  sessionId: string,
  cursor: string | undefined,
): Promise<Page<StaffCheckIn>> {
  await getManagedSession(database, actor, sessionId);
  const filter = { sessionId, after: parseCursor(sortKeySchema, cursor), limit: PAGE_SIZE + 1 };
  const rows = await reviewRepository.listSessionCheckIns(database, filter);
  const checkIns = rows.map((row) => toStaffCheckIn(row, campusTimeZone));
  return createPage(checkIns, PAGE_SIZE, ({ flags, takenAt, id }) => ({
    isUnflagged: flags.length === 0,
    takenAt,
    id,
  }));
}

/** Leaves a check-in that already has the review's status unchanged. */
function reviewCheckIn(
  { database, clock, campusTimeZone }: ServerContext,
  actor: Actor,
  id: string,
  review: reviewRepository.Review,
): Promise<CheckIn> {
  return database.transaction().execute(async (transaction) => {
    const checkIn = requireFound(await checkInRepository.findCheckIn(transaction, id), 'check-in', id);
    await assertManagesCourse(transaction, actor, checkIn.courseId);
    if (!(await reviewRepository.applyReview(transaction, id, review)))
      return toCheckIn(checkIn, campusTimeZone);

    const action = review.status === 'rejected' ? 'rejected' : 'restored';
    await insertDecision(transaction, {
      checkInId: id,
      action,
      decidedBy: actor.userId,
      decidedAt: new Date(clock.getNowMs()),
    });
    return toCheckIn({ ...checkIn, ...review }, campusTimeZone);
  });
}

export function rejectCheckIn(
  context: ServerContext,
  actor: Actor,
  id: string,
  reason: string,
): Promise<CheckIn> {
  return reviewCheckIn(context, actor, id, { status: 'rejected', rejectReason: reason });
}

export function undoRejection(context: ServerContext, actor: Actor, id: string): Promise<CheckIn> {
  return reviewCheckIn(context, actor, id, { status: 'accepted', rejectReason: null });
}
