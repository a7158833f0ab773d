import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { offsetCoordinates } from '@campus/domain';
import { ENGINEERING_HALL } from '../../dev/demo/demo-areas.ts';
import { createPortraitJpeg } from '../../dev/demo/demo-check-ins.ts';
import * as areaService from '../../src/features/areas/area-service.ts';
import * as sessionService from '../../src/features/sessions/session-service.ts';

/** Defaults to Engineering Hall with a radius of 100 m. */
export function createArea(campus, overrides = {}) {
  return areaService.createArea(campus.context, { ...ENGINEERING_HALL, ...overrides });
}

/** Defaults to 11 January 2027, 08:00–09:40, which is open when the test clock starts. */
export async function createSession(campus, { area = undefined, ...overrides } = {}) {
  const { id: areaId } = area ?? (await createArea(campus));
  const input = { areaId, date: '2027-01-11', startTime: '08:00', endTime: '09:40', ...overrides };
  return sessionService.createSession(campus.context, { userId: null, isAdmin: true }, input);
}

/** Defaults to a live check-in 40 m from the centre with an accuracy of 10 m and a unique photo. */
export async function createCheckInForm(
  campus,
  user,
  session,
  { distanceM = 40, photo = undefined, ...overrides } = {},
) {
  const now = new Date(campus.clock.getNowMs()).toISOString();
  const checkIn = {
    id: randomUUID(),
    sessionId: session.id,
    ...offsetCoordinates(session.area, distanceM),
    accuracyM: 10,
    isMocked: false,
    fixAt: overrides.takenAt ?? now,
    takenAt: now,
    sentAt: now,
    installationId: user.installationId,
    ...overrides,
  };
  const form = new FormData();
  form.append('checkIn', JSON.stringify(checkIn));
  form.append(
    'photo',
    new Blob([photo ?? (await createPortraitJpeg(0))], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

/** Sends `POST /checkins` and returns the response. */
export async function submitCheckIn(campus, user, session, overrides = {}) {
  return campus.request(user, 'POST', '/checkins', await createCheckInForm(campus, user, session, overrides));
}

/** Returns an accepted check-in. */
export async function createCheckIn(campus, user, session, overrides = {}) {
  const { status, body } = await submitCheckIn(campus, user, session, overrides);
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}
