import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { createCheckIn } from '../../../test/factories/attendance-factories.ts';
import {
  createCourse,
  createLinkedStudent,
  createRosterEntry,
  createSchedule,
} from '../../../test/factories/term-factories.ts';
import { test as termTest } from '../../../test/term-fixture.ts';

const test = termTest.extend({
  downloadReport: ({ campus, lecturer, course }, provide) =>
    provide(
      async (query) =>
        (await campus.request(lecturer, 'GET', `/lecturer/courses/${course.id}/report?${query}`)).body,
    ),
});

function parseCsv(content) {
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
}

test('XLSX keeps student numbers and a name like a formula as text cells', async ({
  campus,
  downloadReport,
}) => {
  await createRosterEntry(campus, { studentNumber: '0012345', fullName: '=1+1' });
  await createRosterEntry(campus, { studentNumber: '12345678901234567', fullName: '<Budi> & Co' });

  const rows = await readSheet(await downloadReport('format=xlsx'));

  expect(rows.map((cells) => cells.slice(0, 2))).toEqual(
    expect.arrayContaining([
      ['0012345', '=1+1'],
      ['12345678901234567', '<Budi> & Co'],
    ]),
  );
});

test('CSV keeps the digits of student numbers and escapes names like formulas', async ({
  campus,
  downloadReport,
}) => {
  await createRosterEntry(campus, { studentNumber: '0012345', fullName: '=1+1' });
  await createRosterEntry(campus, { studentNumber: '12345678901234567', fullName: '@SUM(1,\n2)' });

  expect(parseCsv(await downloadReport('format=csv'))).toMatchObject([
    { 'Student Number': '0012345', 'Full Name': "'=1+1" },
    { 'Student Number': '12345678901234567', 'Full Name': "'@SUM(1,\n2)" },
  ]);
});

test('writes headings and marks in Indonesian', async ({ campus, session, downloadReport }) => {
  await createCheckIn(campus, await createLinkedStudent(campus, { studentNumber: '001' }), session);

  expect(parseCsv(await downloadReport('format=csv&language=id'))).toMatchObject([
    { NIM: '001', '1 (2027-01-11)': 'H', Hadir: '1', 'Kehadiran (%)': '100', 'Memenuhi syarat': 'Ya' },
  ]);
});

test('leaves meetings and the percentage empty before any session is held', async ({
  campus,
  course,
  downloadReport,
}) => {
  await createRosterEntry(campus);
  await createSchedule(campus, course);

  expect(parseCsv(await downloadReport('format=csv'))).toMatchObject([
    { '1 (2027-01-12)': '', Absent: '0', 'Attendance (%)': '' },
  ]);
});

test('keeps quotes and line breaks of the course code out of the file name', async ({
  campus,
  administrator,
}) => {
  const course = await createCourse(campus, { code: 'EL"\r\n/101' });

  const { headers } = await campus.request(administrator, 'GET', `/admin/courses/${course.id}/report`);

  expect(headers.get('content-disposition')).toBe('attachment; filename="Attendance-EL-101-TE-1A.xlsx"');
});

test('returns 403 for the lecturer of another course', async ({ campus, lecturer }) => {
  const otherCourse = await createCourse(campus);

  const { status } = await campus.request(lecturer, 'GET', `/lecturer/courses/${otherCourse.id}/report`);

  expect(status).toBe(403);
});
