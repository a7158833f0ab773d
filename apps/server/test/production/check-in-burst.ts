import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { getLocalDate } from '@campus/domain';
import pLimit from 'p-limit';
import { createPortraitJpeg } from '../../dev/demo/demo-check-ins.ts';
import { createCheckInForm, createSession } from '../factories/attendance-factories.ts';
import { createUser } from '../factories/user-factories.ts';
import { waitUntil } from './wait-until.ts';

const CLIENT_COUNT = 8;
const RETRIED_STATUSES = ['network_error', 503];

const hashPhoto = (photo) => photo && hash('sha256', photo);
const sortById = (checkIns) => checkIns.toSorted((first, second) => first.id.localeCompare(second.id));

export function createOpenSession(campus) {
  const date = getLocalDate(campus.clock.getNowMs(), campus.campusTimeZone);
  return createSession(campus, { date, startTime: '08:00', endTime: '15:00' });
}

/**
 * Checks in `studentCount` new students from parallel clients, which retry after a network error or a 503.
 * Any other status than 201 fails the test. `faults` maps a student's index to `{ begin, end }`: that student's
 * first attempt runs between the two calls, while the other clients continue.
 */
export async function runCheckInBurst(campus, { studentCount, faults = {} }) {
  const session = await createOpenSession(campus);
  const portrait = await createPortraitJpeg(0);
  const limitConcurrency = pLimit(CLIENT_COUNT);
  const students = await limitConcurrency.map(Array.from({ length: studentCount }), () => createUser(campus));
  const checkIns = [];
  const failureStatuses = [];

  async function attemptUpload(student, form) {
    const { status, body } = await campus
      .request(student, 'POST', '/checkins', form)
      .catch(() => ({ status: 'network_error' }));
    if (status === 201) return body;
    assert.ok(RETRIED_STATUSES.includes(status), `unexpected status ${status}: ${JSON.stringify(body)}`);
    failureStatuses.push(status);
    return undefined;
  }

  await limitConcurrency.map(students, async (student, index) => {
    // Bytes after the end-of-image marker make each photo unique.
    const photo = Buffer.concat([portrait, Buffer.from(student.id)]);
    const form = await createCheckInForm(campus, student, session, { photo });
    if (faults[index]) {
      await faults[index].begin();
      await attemptUpload(student, form);
      await faults[index].end?.();
    }
    const { id } = await waitUntil(() => attemptUpload(student, form));
    checkIns.push({ id, userId: student.id, photoHash: hashPhoto(photo) });
  });
  return { acknowledgedCheckIns: sortById(checkIns), failureStatuses: [...new Set(failureStatuses)] };
}

/** Reads every check-in and its photo, in the format and order of `acknowledgedCheckIns`. */
export async function readStoredCheckIns({ database, photoStore }) {
  const rows = await database.selectFrom('checkIns').select(['id', 'userId', 'photoKey']).execute();
  const readCheckIn = async ({ id, userId, photoKey }) => ({
    id,
    userId,
    photoHash: hashPhoto(await photoStore.readPhoto(photoKey)),
  });
  return sortById(await Promise.all(rows.map(readCheckIn)));
}
