import { DEMO_PASSWORD } from '../../../server/dev/demo/demo-accounts.ts';
import { seedDemoCampus } from '../../../server/dev/demo/seed-demo-campus.ts';
import { createAdministrator } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

test.describe.configure({ timeout: 300_000 });

async function launchDemoAccount(campus, phone, name, path) {
  await seedDemoCampus(campus.context);
  const {
    body: { user, ...tokens },
  } = await campus.request(null, 'POST', '/auth/sign-in', {
    email: `${name}@campus.example`,
    password: DEMO_PASSWORD,
  });
  await phone.launchApp({ ...user, ...tokens }, path);
}

test('term: a student’s screens', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchDemoAccount(campus, phone, 'siti', '/');

  await captureScreen('term-attendance', t('attendance:history'));
  await phone.pressButton(t('attendance:shortcuts.timetable'));
  await captureScreen('term-timetable', 'Engineering Mathematics');
  await phone.restartApp('/courses');
  await captureScreen('term-courses', 'Digital Electronics');
  await phone.pressRow('Digital Electronics');
  await captureScreen('term-course', t('outcomes:meetings'));
  await phone.restartApp('/excuses');
  await captureScreen('term-excuses', t('excuses:status.approved'));
  await phone.pressRow(t('excuses:status.approved'));
  await captureScreen('term-excuse', 'I had a fever and went to the clinic.');
  await phone.pressButton(t('close'));
  await phone.pressButton(t('excuses:request'));
  await captureScreen('term-excuse-form', t('excuses:attach'));
});

test('term: a lecturer’s screens', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchDemoAccount(campus, phone, 'lecturer', '/');
  await phone.pressButton(t('admin:lecturerTitle'));
  await phone.setTime('2027-01-11T13:10:00+07:00');

  await captureScreen('staff-teaching', 'Digital Electronics');
  await phone.pressButton(t('back'));
  await captureScreen('staff-attendance', 'Digital Electronics');
});

test('term: an administrator’s course screens', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchDemoAccount(campus, phone, 'admin', '/admin');

  await captureScreen('admin', 'Engineering Hall');
  await phone.pressRow(t('admin:menu.courses.subtitle'));
  await captureScreen('staff-courses', 'Digital Electronics');
  await phone.pressRow('Digital Electronics');
  await captureScreen('staff-course-students', 'Siti Nurhaliza');
  await phone.pressRow('Siti Nurhaliza');
  await captureScreen('staff-course-student', t('excuses:record'));
  await phone.pressButton(t('courses:enrollment.remove'));
  await captureScreen('staff-course-enrollment', t('courses:enrollment.hint'));
  await phone.pressButton(t('close'));
  await phone.pressButton(t('close'));
  await phone.pressButton(t('courses:editCourse'));
  await captureScreen('staff-course-form', t('courses:lateAfterHint'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('courses:views.setup'), 'radio');
  await captureScreen('staff-course-setup', 'Electronics Lab');
  await phone.pressRow('Electronics Lab');
  await captureScreen('staff-course-schedule', t('schedules:deletion.action'));
  await phone.pressButton(t('close'));
  await phone.pressButton(t('courses:lecturers.add'));
  await captureScreen('staff-course-lecturers', 'Ahmad Fauzan');
  await phone.pressButton(t('close'));
  await phone.pressButton(t('courses:views.sessions'), 'radio');
  await captureScreen('staff-course-sessions', t('sessions:phase.closed'));
  await phone.pressRow(t('sessions:phase.closed'));
  await captureScreen('staff-live-view', t('rosterLinks:notice'));
  await phone.pressButton(t('rosterLinks:title'));
  await captureScreen('staff-links-confirm', t('rosterLinks:instruction'));
});

test('term: an administrator’s lists', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await campus.request(null, 'POST', '/analytics/events', { name: 'run_finished', distanceM: 5200 });
  await launchDemoAccount(campus, phone, 'admin', '/admin');

  for (const [name, listText, detailText] of [
    ['links', 'TE-1A'],
    ['hours', t('schedules:hours.intro')],
    ['usage', t('admin:usage.refused')],
    ['terms', 'Semester 1', t('terms:holidaysHint')],
    ['excuses', new RegExp(`${t('excuses:kind.sick')} ·`), t('excuses:approve')],
    ['roster', 'Budi Santoso', t('roster:emailHint')],
  ]) {
    await phone.restartApp(`/admin/${name}`);
    await captureScreen(`staff-${name}`, listText);
    if (!detailText) continue;
    await phone.pressRow(listText);
    await captureScreen(`staff-${name}-detail`, detailText);
  }
});

test('term: empty states', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createAdministrator(campus));

  for (const [path, title] of [
    ['timetable', t('attendance:timetable.emptyTitle')],
    ['courses', t('outcomes:empty.title')],
    ['excuses', t('excuses:empty.own.title')],
    ['admin/terms', t('terms:empty.title')],
    ['admin/roster', t('roster:empty.title')],
    ['admin/courses', t('courses:empty.title')],
    ['admin/excuses', t('excuses:empty.pending.title')],
    ['admin/links', t('rosterLinks:empty.title')],
  ]) {
    await phone.restartApp(`/${path}`);
    await captureScreen(`term-empty-${path.replace('/', '-')}`, title);
  }
});
