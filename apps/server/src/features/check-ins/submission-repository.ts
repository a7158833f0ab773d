import type { Circle, TimeWindow } from '@campus/domain';
import { sql, type Selectable } from 'kysely';
import { prepareBatchedLookup } from '../../database/batched-lookup.ts';
import { prepareQuery } from '../../database/prepared-query.ts';
import type { Tables } from '../../database/schema.ts';
import { matchAdmittedUser } from '../sessions/session-repository.ts';

type NewCheckIn = Omit<Selectable<Tables['checkIns']>, 'thumbnailKey' | 'status' | 'rejectReason'>;

/** The session that a check-in is submitted to. */
interface SubmissionTarget extends Circle, TimeWindow {
  areaName: string;
  isCancelled: boolean;
  isAdmitted: boolean;
  /** Whether a check-in of any user has the submitted `id`. */
  isCheckInStored: boolean;
}

export const findSubmissionTarget = prepareBatchedLookup<'id' | 'sessionId' | 'userId', SubmissionTarget>(
  'find_submission_target',
  (database, bindId) =>
    database
      .selectFrom('attendanceSessions')
      .innerJoin('areas', 'areas.id', 'attendanceSessions.areaId')
      .select(['attendanceSessions.lat', 'attendanceSessions.lng', 'attendanceSessions.radiusM'])
      .select(['startsAt', 'endsAt', 'isCancelled', 'areas.name as areaName'])
      .select(matchAdmittedUser(bindId('userId')).as('isAdmitted'))
      .select(sql<boolean>`exists (select from check_ins where id = ${bindId('id')})`.as('isCheckInStored'))
      .where('attendanceSessions.id', '=', bindId('sessionId')),
);

/** Resolves to no row when the id exists, or the user has a check-in for the session that is not rejected. */
export const insertCheckIn = prepareQuery<NewCheckIn, { id: string }>('insert_check_in', (database, bind) =>
  database
    .insertInto('checkIns')
    .values({
      id: bind('id'),
      userId: bind('userId'),
      sessionId: bind('sessionId'),
      installationId: bind('installationId'),
      lat: bind('lat'),
      lng: bind('lng'),
      accuracyM: bind('accuracyM'),
      distanceM: bind('distanceM'),
      photoKey: bind('photoKey'),
      photoHash: bind('photoHash'),
      takenAt: bind('takenAt'),
      receivedAt: bind('receivedAt'),
      flags: bind('flags'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .compile(),
);
