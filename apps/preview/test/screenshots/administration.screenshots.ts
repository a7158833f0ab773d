import { HOUR_MS } from '@campus/domain';
import { DEMO_STUDENTS } from '../../../server/dev/demo/demo-accounts.ts';
import { DEMO_AREAS } from '../../../server/dev/demo/demo-areas.ts';
import { submitDemoCheckIn } from '../../../server/dev/demo/demo-check-ins.ts';
import { createArea, createSession } from '../../../server/test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

test('admin: areas', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createAdministrator(campus), '/admin');

  await phone.pressRow(t('admin:menu.areas.subtitle'));
  await captureScreen('admin-areas-empty', t('areas:empty.title'));
  await phone.pressButton(t('areas:newArea'));
  await phone.fillField(t('areas:centre'), 'Bandung');
  await phone.pressButton(t('save'));
  await captureScreen('admin-area-errors', t('coordinates.rule'));
  for (const area of DEMO_AREAS) await createArea(campus, { ...area, active: area !== DEMO_AREAS.at(-1) });
  await phone.restartApp('/admin');
  await captureScreen('admin-setup', t('done'));
  await phone.restartApp('/admin/areas');
  await captureScreen('admin-areas', 'Engineering Hall');
  await phone.pressRow('Engineering Hall');
  await captureScreen('admin-area', t('areas:radiusHint'));
});

test('admin: sessions', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await createSession(campus);
  await createSession(campus, {
    area: await createArea(campus, DEMO_AREAS[2]),
    startTime: '13:00',
    endTime: '14:40',
  });
  await phone.launchApp(await createAdministrator(campus), '/admin/sessions');

  await captureScreen('admin-sessions', 'Engineering Hall');
  await phone.pressRow('Engineering Hall');
  await captureScreen('admin-session-empty', t('reviews:empty.message'));
  await phone.pressButton(t('sessions:editSession'));
  await captureScreen('admin-session-edit', t('sessions:cancellation.action'));
  await phone.restartApp('/admin/sessions?date=2027-01-13');
  await captureScreen('admin-sessions-empty', t('sessions:empty.title'));
  await phone.pressButton(t('sessions:newSession'));
  await phone.pressButton(`${t('sessions:area')}: ${t('choose')}`);
  await captureScreen('admin-session-new', 'Automotive Workshop');
});

test('admin: review and users', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const session = await createSession(campus);
  for (const [studentIndex, student] of DEMO_STUDENTS.entries()) {
    const { id: userId } = await createUser(campus, student);
    await submitDemoCheckIn(campus.context, {
      session,
      userId,
      studentIndex,
      minutesAfterStart: studentIndex,
      uploadDelayMs: studentIndex === 11 ? 5 * HOUR_MS : 0,
    });
  }
  await phone.launchApp(await createAdministrator(campus), `/admin/sessions/${session.id}`);

  await captureScreen('admin-review', t('reviews:flags.late_upload.label'));
  await phone.pressRow(t('reviews:flags.late_upload.label'));
  await captureScreen('admin-review-sheet', t('reviews:rejection.action'));
  await phone.pressButton(t('reviews:rejection.action'));
  await captureScreen('admin-review-reject', t('reviews:rejection.reasonHint'));
  await phone.restartApp('/admin/users');
  await captureScreen('admin-users', 'Budi Santoso');
  await phone.pressRow('Budi Santoso');
  await captureScreen('admin-user', t('users:grant.action'));
});
