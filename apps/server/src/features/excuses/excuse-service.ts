import {
  excuseSchema,
  PHOTO_LONG_SIDE_PX,
  type Excuse,
  type ExcuseDecision,
  type ExcuseFilter,
  type ExcuseRequest,
  type Page,
  type RecordedExcuse,
} from '@campus/domain';
import * as v from 'valibot';
import { ApiError, requireFound } from '../../api-error.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertManagesCourse, canManageCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { insertDecision } from '../decisions/decision-repository.ts';
import { resizePhoto } from '../photos/photo-processing.ts';
import { readStoredPhoto, storePhoto } from '../photos/photo-service.ts';
import * as rosterRepository from '../roster/roster-repository.ts';
import { toExcuse } from './excuse-mapper.ts';
import * as excuseRepository from './excuse-repository.ts';

const PAGE_SIZE = 50;
const sortKeySchema = v.pick(excuseSchema, ['createdAt', 'id']);

function parsePageRange(cursor: string | undefined): excuseRepository.ExcusePageRange {
  return { before: parseCursor(sortKeySchema, cursor), limit: PAGE_SIZE + 1 };
}

function toExcusePage(rows: excuseRepository.ExcuseRow[], timeZone: string): Page<Excuse> {
  return createPage(
    rows.map((row) => toExcuse(row, timeZone)),
    PAGE_SIZE,
    ({ createdAt, id }) => ({ createdAt, id }),
  );
}

function assertAffectsCourses(courses: unknown[], { startDate, endDate }: ExcuseRequest): void {
  if (courses.length === 0)
    throw new ApiError(
      'no_sessions_to_excuse',
      `student has no matching course session from ${startDate} to ${endDate}`,
    );
}

export async function listOwnExcuses(
  { database, campusTimeZone }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Excuse>> {
  return toExcusePage(
    await excuseRepository.listUserExcuses(database, userId, parsePageRange(cursor)),
    campusTimeZone,
  );
}

export async function listManagedExcuses(
  { database, campusTimeZone }: ServerContext,
  actor: Actor,
  { state, cursor }: ExcuseFilter,
): Promise<Page<Excuse>> {
  return toExcusePage(
    await excuseRepository.listManagedExcuses(database, actor, state === 'pending', parsePageRange(cursor)),
    campusTimeZone,
  );
}

export async function requestExcuse(
  context: ServerContext,
  userId: string,
  request: ExcuseRequest,
  image: Buffer | undefined,
): Promise<void> {
  const { database, clock, photoStore } = context;
  const entry = await rosterRepository.findLinkedEntry(database, userId);
  if (!entry) throw new ApiError('not_enrolled', `user ${userId} is not linked to a roster entry`);
  const courses = await excuseRepository.listAffectedCourses(database, entry.id, request);
  assertAffectsCourses(courses, request);

  const imageKey = image && (await storePhoto(context, await resizePhoto(image, PHOTO_LONG_SIDE_PX)));
  const excuse = {
    ...request,
    rosterEntryId: entry.id,
    imageKey,
    status: 'pending' as const,
    createdAt: new Date(clock.getNowMs()),
  };
  const insertedExcuses = await excuseRepository.insertExcuses(
    database,
    courses.map((course) => ({ ...excuse, ...course })),
  );
  if (imageKey && insertedExcuses.length === 0) await photoStore.deletePhoto(imageKey);
}

/** Creates approved excuses in those of the student's courses that `actor` manages. */
export function recordExcuse(
  { database, clock }: ServerContext,
  actor: Actor,
  input: RecordedExcuse,
): Promise<void> {
  const now = new Date(clock.getNowMs());
  return database.transaction().execute(async (transaction) => {
    const courses = await excuseRepository.listAffectedCourses(
      transaction,
      input.rosterEntryId,
      input,
      actor,
    );
    assertAffectsCourses(courses, input);
    const excuses = courses.map((course) => ({
      ...input,
      ...course,
      status: 'approved' as const,
      createdAt: now,
    }));
    for (const { id } of await excuseRepository.insertExcuses(transaction, excuses)) {
      await insertDecision(transaction, {
        excuseId: id,
        action: 'approved',
        decidedBy: actor.userId,
        decidedAt: now,
      });
    }
  });
}

/** A later decision replaces an earlier one, and both stay on record. */
export function decideExcuse(
  { database, clock }: ServerContext,
  actor: Actor,
  id: string,
  { status }: ExcuseDecision,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { courseId } = requireFound(await excuseRepository.findExcuse(transaction, id), 'excuse', id);
    await assertManagesCourse(transaction, actor, courseId);
    if (await excuseRepository.setStatus(transaction, id, status)) {
      await insertDecision(transaction, {
        excuseId: id,
        action: status,
        decidedBy: actor.userId,
        decidedAt: new Date(clock.getNowMs()),
      });
    }
  });
}

export async function getExcuseImage(context: ServerContext, actor: Actor, id: string): Promise<Buffer> {
  const excuse = await excuseRepository.findExcuse(context.database, id);
  const isVisible =
    excuse &&
    (excuse.userId === actor.userId || (await canManageCourse(context.database, actor, excuse.courseId)));
  return readStoredPhoto(context, requireFound(isVisible ? excuse : undefined, 'excuse', id).imageKey);
}
