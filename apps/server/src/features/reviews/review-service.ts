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
import type { Actor } from '../auth/auth-repository.ts';
import { toCheckIn } from '../check-ins/check-in-mapper.ts';
import * as checkInRepository from '../check-ins/check-in-repository.ts';
import * as sessionRepository from '../sessions/session-repository.ts';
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
  };
}

export async function listSessionCheckIns(
  { database, campusTimeZone }: ServerContext,
  sessionId: string,
  cursor: string | undefined,
): Promise<Page<StaffCheckIn>> {
  requireFound(await sessionRepository.findSession(database, sessionId), 'session', sessionId);
  const filter = { sessionId, after: parseCursor(sortKeySchema, cursor), limit: PAGE_SIZE + 1 };
  const rows = await reviewRepository.listSessionCheckIns(database, filter);
  const checkIns = rows.map((row) => toStaffCheckIn(row, campusTimeZone));
  return createPage(checkIns, PAGE_SIZE, ({ flags, takenAt, id }) => ({
    isUnflagged: flags.length === 0,
    takenAt,
    id,
  }));
}

export async function rejectCheckIn(
  { database, clock, campusTimeZone }: ServerContext,
  actor: Actor,
  id: string,
  reason: string,
): Promise<CheckIn> {
  const rejection = {
    rejectReason: reason,
    reviewedBy: actor.userId,
    reviewedAt: new Date(clock.getNowMs()),
  };
  await reviewRepository.rejectCheckIn(database, id, rejection);
  return toCheckIn(
    requireFound(await checkInRepository.findCheckIn(database, id), 'check-in', id),
    campusTimeZone,
  );
}
