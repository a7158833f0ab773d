import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test as campusTest } from '../../test/campus-fixture.ts';
import { createArea } from '../../test/factories/attendance-factories.ts';
import { createTerm } from '../../test/factories/term-factories.ts';
import { listEntries } from '../features/imports/roster/roster-import-repository.ts';

const TIMETABLE_CSV = 'Code,Course,Class,Day,Start,End,Area\nEL101,Electronics,TE-1A,Monday,08:00,09:40,Hall';

const test = campusTest.extend({
  filePath: async ({}, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'campus-import-'));
    await provide(join(directory, 'input.csv'));
    await rm(directory, { recursive: true });
  },
});

function runImport(campus, ...args) {
  return promisify(execFile)(process.execPath, [join(import.meta.dirname, 'import-file.ts'), ...args], {
    env: { DATABASE_URL: campus.databaseUrl, CAMPUS_TIME_ZONE: 'Asia/Jakarta' },
  });
}

test('only prints a preview without --apply', async ({ campus, filePath }) => {
  await writeFile(filePath, 'NIM;Nama\n0012345;Siti');

  const { stdout } = await runImport(campus, 'roster', filePath);

  expect(stdout).toBe(
    'added: "0012345" "Siti"\n' +
      'warning: Class is missing, so a new student is enrolled in no course\n' +
      'Rows: 1 added, 0 updated, 0 removed, 0 unchanged.\n' +
      'This is a preview. Add --apply to import the file.\n',
  );
  expect(await listEntries(campus.database)).toEqual([]);
});

test('stores the roster with --apply', async ({ campus, filePath }) => {
  await writeFile(filePath, 'NIM;Nama\n0012345;Siti');

  await runImport(campus, 'roster', filePath, '--apply');

  expect(await listEntries(campus.database)).toMatchObject([{ studentNumber: '0012345' }]);
});

test('fails with the number, value and cause of each bad row', async ({ campus, filePath }) => {
  await writeFile(filePath, 'NIM;Nama;Email\n001;;\n002;Budi;budi');

  await expect(runImport(campus, 'roster', filePath)).rejects.toMatchObject({
    code: 1,
    stderr:
      'error: row 2: Full Name must not be empty\n' +
      'error: row 3: E-mail "budi" must be an e-mail address\n' +
      'Nothing was imported.\n',
  });
});

test('imports a timetable into the named term', async ({ campus, filePath }) => {
  await createTerm(campus, { name: 'Spring', startDate: '2099-02-01', endDate: '2099-02-28' });
  await createArea(campus, { name: 'Hall' });
  await writeFile(filePath, TIMETABLE_CSV);

  const { stdout } = await runImport(campus, 'timetable', filePath, '--term', 'spring', '--apply');

  expect(stdout).toContain('Courses: 1. Future sessions: 4.\nThe file was imported.');
});

test('lists the terms when --term is missing', async ({ campus, filePath }) => {
  await createTerm(campus, { name: 'Spring' });
  await writeFile(filePath, TIMETABLE_CSV);

  await expect(runImport(campus, 'timetable', filePath)).rejects.toMatchObject({
    stderr: '--term must be one of "Spring".\n',
  });
});

test('fails with one line for a file that does not exist', async ({ campus, filePath }) => {
  await expect(runImport(campus, 'roster', filePath)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Cannot use FILE: ENOENT.*input\.csv'\n$/),
  });
});

test('prints the usage for an unknown option', async ({ campus, filePath }) => {
  await expect(runImport(campus, 'roster', filePath, '--aply')).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Unknown option '--aply'.*Usage:/s),
  });
});

test('writes a template', async ({ campus, filePath }) => {
  await runImport(campus, 'timetable', filePath, '--template', '--language', 'id');

  expect(await readFile(filePath, 'utf8')).toContain('Kode MK,Mata Kuliah,Kelas,Hari');
});

test('does not overwrite a file with a template', async ({ campus, filePath }) => {
  await writeFile(filePath, TIMETABLE_CSV);

  await expect(runImport(campus, 'timetable', filePath, '--template')).rejects.toThrow('file already exists');
});
