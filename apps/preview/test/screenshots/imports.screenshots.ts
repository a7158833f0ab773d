import { DEMO_STUDENTS } from '../../../server/dev/demo/demo-accounts.ts';
import { createArea } from '../../../server/test/factories/attendance-factories.ts';
import {
  createCourse,
  createLecturer,
  createRosterEntry,
  createSchedule,
  createTerm,
} from '../../../server/test/factories/term-factories.ts';
import { createAdministrator } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';
import { pickDocument } from '../support/pick-document.ts';

const ROSTER_FILE_NAME = 'Daftar Mahasiswa Teknik Elektro 2027.csv';
const ROSTER_CSV = [
  'NIM;Nama;Kelas',
  ...DEMO_STUDENTS.map(({ studentNumber, fullName }) => `${studentNumber};${fullName};TE-1B`),
].join('\n');

const INVALID_ROSTER_CSV = `NIM;Nama;Kelas;Email
0012345;Siti Aminah;TE-1A;siti@campus
0012346;;TE-1A;
1,23457E+16;Budi Santoso;TE-1A;
0012348;Dewi Lestari;;`;

const TIMETABLE_CSV = `Kode;Mata Kuliah;Kelas;Hari;Waktu;Ruang;Email Dosen
EL101;Digital Electronics;TE-1A;Rabu;10.00-11.40;Engineering Hall;hendra@campus.example
MA102;Engineering Mathematics;TE-1A;Jum'at;07.30-09.10;Engineering Hall;wati@campus.example`;

test('imports: roster', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const [{ studentNumber, fullName }] = DEMO_STUDENTS;
  await createRosterEntry(campus, { studentNumber, fullName });
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/roster', { isOnline: false });

  await captureScreen('import-roster', t('imports:roster.heading'));
  await pickDocument(phone, t('imports:chooseFile'), ROSTER_FILE_NAME, INVALID_ROSTER_CSV);
  await captureScreen('import-roster-offline', t('errors:server_unreachable'));

  const pausedRequest = Promise.withResolvers();
  await phone.page.route(/dryRun=true/, pausedRequest.resolve, { times: 1 });
  await phone.setConditions({ isOnline: true });
  await phone.pressButton(t('retry'));
  await captureScreen('import-roster-checking', t('imports:checking'));
  await (await pausedRequest.promise).continue();
  await captureScreen('import-roster-errors', t('imports:groups.errors'));

  await pickDocument(phone, t('imports:chooseCorrectedFile'), ROSTER_FILE_NAME, ROSTER_CSV);
  await captureScreen('import-roster-preview', t('imports:status.ready'));
  await phone.pressButton(t('imports:importChanges', { count: DEMO_STUDENTS.length }));
  await captureScreen('import-roster-imported', t('imports:status.imported'));
  await pickDocument(phone, t('imports:changeFile'), ROSTER_FILE_NAME, ROSTER_CSV);
  await captureScreen('import-roster-unchanged', t('imports:status.upToDate'));
});

test('imports: timetable', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/timetable');
  await captureScreen('import-timetable-no-term', t('terms:missing.title'));

  const course = await createCourse(campus, { term: await createTerm(campus, { name: 'Genap 2026/2027' }) });
  const area = await createArea(campus);
  await createRosterEntry(campus);
  await createLecturer(campus, course, { email: 'hendra@campus.example' });
  for (const weekday of [2, 4]) await createSchedule(campus, course, { area, weekday });
  await phone.restartApp('/admin/imports/timetable');

  await captureScreen('import-timetable', t('imports:timetable.heading'));
  await pickDocument(phone, t('imports:chooseFile'), 'Jadwal.csv', TIMETABLE_CSV);
  await captureScreen('import-timetable-preview', t('imports:status.ready'));
  await phone.getText(t('imports:status.ready')).hover();
  await phone.page.mouse.wheel(0, 2000);
  await captureScreen('import-timetable-changes', 'Engineering Mathematics');
  await phone.pressButton(t('imports:importChanges', { count: 3 }));
  await captureScreen('import-timetable-removal', t('imports:removal.message'));
});

test('imports: report buttons', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const course = await createCourse(campus);
  await createRosterEntry(campus);
  await phone.launchApp(await createLecturer(campus, course), `/admin/courses/${course.id}`);

  await captureScreen('report-buttons', 'Siti Nurhaliza');
  await phone.setConditions({ isOnline: false });
  await phone.pressButton(t('reports:attendanceSheet'));
  await captureScreen('report-offline', t('errors:server_unreachable'));
});
