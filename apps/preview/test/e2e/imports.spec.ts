import { readFile } from 'node:fs/promises';
import { createArea } from '../../../server/test/factories/attendance-factories.ts';
import {
  createCourse,
  createLecturer,
  createRosterEntry,
  createSchedule,
  createTerm,
  listCourseSessions,
} from '../../../server/test/factories/term-factories.ts';
import { createAdministrator } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';
import { pickDocument } from '../support/pick-document.ts';

const ROSTER_CSV = 'NIM;Nama\n0012345;Siti';
const TIMETABLE_CSV =
  'Kode;Mata Kuliah;Kelas;Hari;Waktu;Ruang\nEL101;Digital Electronics;TE-1A;Selasa;08.00-09.40;Engineering Hall';

async function receiveSharedFile(phone, buttonName) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.pressButton(buttonName)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('a roster is imported after its bad row is corrected', async ({ campus, phone }) => {
  const administrator = await createAdministrator(campus);
  await phone.launchApp(administrator, '/admin/imports/roster');
  await pickDocument(phone, 'Choose file', 'roster.csv', 'NIM;Nama\n0012345;');
  await expect(phone.getText('Row 2 · Full Name')).toBeVisible();

  await pickDocument(phone, 'Choose corrected file', 'roster.csv', ROSTER_CSV);
  await phone.pressButton('Import 1 change');

  await expect(phone.getText('Imported')).toBeVisible();
  expect((await campus.request(administrator, 'GET', '/admin/roster')).body.items).toMatchObject([
    { studentNumber: '0012345', fullName: 'Siti' },
  ]);
});

test('an import that failed offline can be repeated without picking the file again', async ({
  campus,
  phone,
}) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/roster');
  await pickDocument(phone, 'Choose file', 'roster.csv', ROSTER_CSV);
  await expect(phone.getText('Ready to import')).toBeVisible();
  await phone.setConditions({ isOnline: false });
  await phone.pressButton('Import 1 change');
  await expect(phone.getText(/^This needs a connection/)).toBeVisible();

  await phone.setConditions({ isOnline: true });
  await phone.pressButton('Import 1 change');

  await expect(phone.getText('Imported')).toBeVisible();
});

test('a refused file names its missing column', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/roster');

  await pickDocument(phone, 'Choose file', 'roster.csv', 'Nama;Kelas\nSiti;TE-1A');

  await expect(phone.getText(/^This column is missing/)).toBeVisible();
  await expect(phone.getText('Student Number')).toBeVisible();
});

test('a file over 10 MB is refused without an upload', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/roster', { isOnline: false });

  await pickDocument(phone, 'Choose file', 'roster.csv', Buffer.alloc(10 * 1024 * 1024 + 1));

  await expect(phone.getText(/^It is larger than 10 MB/)).toBeVisible();
});

test('the downloaded template is a valid roster', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/roster');
  const { name, content } = await receiveSharedFile(phone, 'Download template');

  await pickDocument(phone, 'Choose file', name, content);

  await expect(phone.getText('0012345 · TE-1A · siti@example.com')).toBeVisible();
});

test('a timetable is imported into the selected term', async ({ campus, phone }) => {
  const administrator = await createAdministrator(campus);
  await createArea(campus);
  await createTerm(campus, { name: 'Spring' });
  await createTerm(campus, { name: 'Autumn', startDate: '2027-09-01', endDate: '2027-12-20' });
  await phone.launchApp(administrator, '/admin/imports/timetable');

  await phone.selectOption('Term', 'Spring');
  await pickDocument(phone, 'Choose file', 'timetable.csv', TIMETABLE_CSV);
  await phone.pressButton('Import 1 change');

  await expect(phone.getText('Imported')).toBeVisible();
  expect((await campus.request(administrator, 'GET', '/admin/courses')).body.items).toMatchObject([
    { code: 'EL101', termName: 'Spring' },
  ]);
});

test('a timetable removes a weekly meeting after a confirmation', async ({ campus, phone }) => {
  const course = await createCourse(campus);
  const area = await createArea(campus);
  await createSchedule(campus, course, { area, weekday: 2 });
  await createSchedule(campus, course, { area, weekday: 4 });
  await phone.launchApp(await createAdministrator(campus), '/admin/imports/timetable');
  await pickDocument(phone, 'Choose file', 'timetable.csv', TIMETABLE_CSV);

  await phone.pressButton('Import 1 change');
  await phone.answerDialog('Import and remove');

  await expect(phone.getText('Imported')).toBeVisible();
  expect(await listCourseSessions(campus, course)).toHaveLength(16);
});

test('a lecturer shares the attendance sheet with one tap', async ({ campus, phone }) => {
  const course = await createCourse(campus);
  await phone.launchApp(await createLecturer(campus, course), `/admin/courses/${course.id}`);

  const { name } = await receiveSharedFile(phone, 'Attendance sheet');

  expect(name).toBe('Attendance-EL101-TE-1A.xlsx');
});

test('the shared CSV report lists the students', async ({ campus, phone }) => {
  const course = await createCourse(campus);
  await createRosterEntry(campus, { studentNumber: '0012345', fullName: 'Siti' });
  await phone.launchApp(await createAdministrator(campus), `/admin/courses/${course.id}`);

  const { content } = await receiveSharedFile(phone, 'Attendance sheet as CSV');

  expect(content.toString()).toContain('\r\n0012345,Siti,');
});
