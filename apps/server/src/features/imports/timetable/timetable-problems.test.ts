import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createArea } from '../../../../test/factories/attendance-factories.ts';
import { createRosterEntry } from '../../../../test/factories/term-factories.ts';
import { createUser } from '../../../../test/factories/user-factories.ts';
import { test } from '../../../../test/timetable-import-fixture.ts';

const TUESDAY_LINE = 'EL101;Electronics;TE-1A;Selasa;08.00-09.40;Hall';

test('a preview reports the number, cause and value of each bad row', async ({ importLines }) => {
  const lines = [
    TUESDAY_LINE,
    'EL102;Circuits;TE-1A;Selasa;08.00-09.40;Library',
    'EL103;Signals;TE-1A;Slasa;08.00-09.40;Hall',
    'EL104;Control;TE-1A;Rabu;8-09.40;Hall',
    'EL105;Power;TE-1A;Rabu;10.00-09.40;Hall',
    'EL106;Sensors;TE-1A;Rabu;08.00-09.40;Hall;;soon',
    'EL101;Physics;TE-1A;Kamis;08.00-09.40;Hall',
    'EL101;Electronics;TE-1A;Selasa;09.00-10.40;Hall',
    'EL101;Electronics;TE-1A;Selasa;08.00-09.40;Lab',
  ];

  const { errors } = await importLines(lines, { dryRun: true });

  expect(errors.map(({ row, cause, value }) => [row, cause, value])).toEqual([
    [3, 'unknown_area', 'Library'],
    [4, 'invalid_weekday', 'Slasa'],
    [5, 'invalid_time', '8'],
    [6, 'end_not_after_start', '09.40'],
    [7, 'invalid_minutes', 'soon'],
    [8, 'conflicting_rows', 'Physics'],
    [9, 'conflicting_rows', '09.00'],
    [10, 'conflicting_rows', 'Lab'],
  ]);
});

test('one bad row prevents the whole import', async ({ importLines, listCourses }) => {
  await importLines([TUESDAY_LINE, 'EL102;Circuits;TE-1A;Rabu;08.00-09.40;Library']);

  expect(await listCourses()).toEqual([]);
});

test.for([
  [{ name: 'Workshop', active: false }, 'inactive_area'],
  [{ name: 'HALL' }, 'ambiguous_area'],
])('reports the area %o as %s', async ([area, cause], { campus, importLines }) => {
  await createArea(campus, area);

  const { errors } = await importLines([`EL101;Electronics;TE-1A;Rabu;08.00-09.40;${area.name}`], {
    dryRun: true,
  });

  expect(errors).toMatchObject([{ cause, value: area.name }]);
});

test('creates the course without lecturers who have no verified account, and warns of them', async ({
  campus,
  importLines,
  listCourses,
}) => {
  await createRosterEntry(campus, { classGroup: 'TE-1A' });
  await createUser(campus, { email: 'wati@campus.example', isEmailVerified: false });

  const { warnings } = await importLines([`${TUESDAY_LINE};hendra@campus.example, wati@campus.example`]);

  expect(warnings).toMatchObject([
    { cause: 'unknown_lecturer', row: 2, value: 'hendra@campus.example' },
    { cause: 'unverified_lecturer', row: 2, value: 'wati@campus.example' },
  ]);
  expect(await listCourses()).toMatchObject([{ lecturers: [] }]);
});

test('warns once of a class without students', async ({ importLines }) => {
  const { warnings } = await importLines([TUESDAY_LINE, 'EL102;Circuits;TE-1A;Rabu;08.00-09.40;Hall']);

  expect(warnings).toMatchObject([{ cause: 'empty_class', row: 2, value: 'TE-1A' }]);
});

test('refuses an unknown term', async ({ importLines }) => {
  expect(await importLines([TUESDAY_LINE], { termId: randomUUID() })).toMatchObject({ code: 'not_found' });
});
