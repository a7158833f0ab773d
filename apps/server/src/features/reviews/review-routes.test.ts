import { describe, expect } from 'vitest';
import { createPortraitJpeg } from '../../../dev/demo/demo-check-ins.ts';
import { test } from '../../../test/attendance-fixture.ts';
import { createCheckIn, createSession, submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../test/factories/user-factories.ts';

async function listCheckIns(campus, session, query = '') {
  return (
    await campus.request(
      await createAdministrator(campus),
      'GET',
      `/admin/sessions/${session.id}/checkins${query}`,
    )
  ).body;
}

async function rejectCheckIn(campus, checkIn, reason) {
  return campus.request(await createAdministrator(campus), 'POST', `/admin/checkins/${checkIn.id}/reject`, {
    reason,
  });
}

describe('GET /admin/sessions/:id/checkins', () => {
  test('lists the student, distance and flags', async ({ campus, session }) => {
    await createCheckIn(
      campus,
      await createUser(campus, { fullName: 'Budi', studentNumber: '007' }),
      session,
      { distanceM: 40 },
    );

    expect((await listCheckIns(campus, session)).items).toMatchObject([
      { fullName: 'Budi', studentNumber: '007', distanceM: 40, flags: [] },
    ]);
  });

  test('flags a check-in taken at 08:10 and uploaded at 18:00', async ({ campus, student, session }) => {
    campus.clock.setTime('2027-01-11T18:00:00+07:00');

    await createCheckIn(campus, student, session, { takenAt: '2027-01-11T08:10:00+07:00' });

    expect((await listCheckIns(campus, session)).items).toMatchObject([
      { takenAt: '2027-01-11T08:10:00.000+07:00', flags: ['late_upload'] },
    ]);
  });

  test('flags both accounts that check in from one installation', async ({ campus, student, session }) => {
    await createCheckIn(campus, student, session);
    await createCheckIn(campus, await createUser(campus), session, {
      installationId: student.installationId,
    });

    expect((await listCheckIns(campus, session)).items).toMatchObject([
      { flags: ['shared_device'] },
      { flags: ['shared_device'] },
    ]);
  });

  test('flags a photo that an earlier check-in used', async ({ campus, student, session }) => {
    const photo = await createPortraitJpeg(0);
    await createCheckIn(campus, student, await createSession(campus), { photo });

    await createCheckIn(campus, student, session, { photo });

    expect((await listCheckIns(campus, session)).items).toMatchObject([{ flags: ['duplicate_photo'] }]);
  });

  test('lists a flagged check-in before an earlier unflagged one', async ({ campus, student, session }) => {
    await createCheckIn(campus, student, session);
    campus.clock.setTime('2027-01-11T18:00:00+07:00');
    await createCheckIn(campus, await createUser(campus), session, { takenAt: '2027-01-11T09:00:00+07:00' });

    expect((await listCheckIns(campus, session)).items).toMatchObject([
      { flags: ['late_upload'] },
      { flags: [] },
    ]);
  });

  test('pages through 201 check-ins without a gap', async ({ campus, session }) => {
    const photo = await createPortraitJpeg(0);
    await Promise.all(
      Array.from({ length: 201 }, async () =>
        createCheckIn(campus, await createUser(campus), session, { photo }),
      ),
    );

    const firstPage = await listCheckIns(campus, session);
    const lastPage = await listCheckIns(campus, session, `?cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(201);
    expect(lastPage.items).toHaveLength(1);
  });
});

describe('POST /admin/checkins/:id/reject', () => {
  test('shows the reason to the student', async ({ campus, student, session }) => {
    await rejectCheckIn(campus, await createCheckIn(campus, student, session), 'Face not visible');

    const { body } = await campus.request(student, 'GET', '/checkins?mine');
    expect(body.items).toMatchObject([{ status: 'rejected', rejectReason: 'Face not visible' }]);
  });

  test('returns 400 for a blank reason', async ({ campus, student, session }) => {
    expect((await rejectCheckIn(campus, await createCheckIn(campus, student, session), '  ')).status).toBe(
      400,
    );
  });

  test('lets the student check in again while the window is open', async ({ campus, student, session }) => {
    await rejectCheckIn(campus, await createCheckIn(campus, student, session), 'Face not visible');

    expect((await submitCheckIn(campus, student, session)).status).toBe(201);
  });
});

describe('POST /admin/checkins/:id/restore', () => {
  test('accepts the check-in again and keeps both decisions on record', async ({
    campus,
    student,
    session,
  }) => {
    const checkIn = await createCheckIn(campus, student, session);
    await rejectCheckIn(campus, checkIn, 'Face not visible');

    await campus.request(
      await createAdministrator(campus, { fullName: 'Hendra' }),
      'POST',
      `/admin/checkins/${checkIn.id}/restore`,
    );

    expect((await listCheckIns(campus, session)).items).toMatchObject([
      {
        status: 'accepted',
        rejectReason: null,
        decisions: [
          { action: 'rejected' },
          { action: 'restored', deciderName: 'Hendra', decidedAt: '2027-01-11T08:10:00.000+07:00' },
        ],
      },
    ]);
  });

  test('returns 409 when the student has checked in again', async ({
    campus,
    student,
    administrator,
    session,
  }) => {
    const checkIn = await createCheckIn(campus, student, session);
    await rejectCheckIn(campus, checkIn, 'Face not visible');
    await createCheckIn(campus, student, session);

    expect(
      await campus.request(administrator, 'POST', `/admin/checkins/${checkIn.id}/restore`),
    ).toMatchObject({ status: 409, body: { code: 'checked_in_again' } });
  });
});
