import { expect } from 'vitest';
import { uploadImport } from '../../../../test/factories/import-factories.ts';
import { createRosterEntry } from '../../../../test/factories/term-factories.ts';
import { createUser } from '../../../../test/factories/user-factories.ts';
import { test as termTest } from '../../../../test/term-fixture.ts';

const test = termTest.extend({
  importFile: ({ campus, administrator }, provide) =>
    provide((content, query) => uploadImport(campus, administrator, 'roster', content, query)),
  listRoster: ({ campus, administrator }, provide) =>
    provide(async () => (await campus.request(administrator, 'GET', '/admin/roster')).body.items),
});

test('imports a file with a byte order mark, semicolons and leading zeros', async ({
  importFile,
  listRoster,
}) => {
  await importFile('\uFEFFNIM;Nama\n0012345;Siti');

  expect(await listRoster()).toMatchObject([{ studentNumber: '0012345', fullName: 'Siti', classGroup: '' }]);
});

test('a preview tells added, updated and unchanged students apart', async ({ campus, importFile }) => {
  await createRosterEntry(campus, { studentNumber: '001', fullName: 'Siti', classGroup: 'TE-1A' });
  await createRosterEntry(campus, { studentNumber: '002', fullName: 'Budi', classGroup: 'TE-1A' });

  const { body } = await importFile('NIM,Nama,Kelas\n001,Siti,TE-1A\n002,Budi,TE-1B\n003,Citra,TE-1B', {
    dryRun: true,
  });

  expect(body.rows).toMatchObject([
    { studentNumber: '001', change: 'unchanged' },
    { change: 'updated', differences: [{ column: 'classGroup', oldValue: 'TE-1A', newValue: 'TE-1B' }] },
    { studentNumber: '003', fullName: 'Citra', classGroup: 'TE-1B', change: 'added' },
  ]);
});

test('warns once when new students come from a file without a class column', async ({ importFile }) => {
  const { body } = await importFile('NIM,Nama\n001,Siti\n002,Budi');

  expect(body.warnings).toMatchObject([{ cause: 'missing_class', row: null }]);
});

test('a preview stores nothing', async ({ importFile, listRoster }) => {
  await importFile('NIM,Nama\n001,Siti', { dryRun: true });

  expect(await listRoster()).toEqual([]);
});

test('one bad row prevents the whole import', async ({ importFile, listRoster }) => {
  const response = await importFile('NIM,Nama\n001,Siti\n002,');

  expect(response).toMatchObject({
    status: 400,
    body: { details: { errors: [{ cause: 'missing_value', row: 3, column: 'fullName' }] } },
  });
  expect(await listRoster()).toEqual([]);
});

test('of two parallel imports of one file, the later changes nothing', async ({ importFile }) => {
  const responses = await Promise.all([importFile('NIM,Nama\n001,Siti'), importFile('NIM,Nama\n001,Siti')]);

  expect(responses.map(({ body }) => body.rows[0].change).sort()).toEqual(['added', 'unchanged']);
});

test.for([
  ['an absent column', 'NIM;Nama\n001;Siti Aminah'],
  ['an empty cell', 'NIM;Nama;Kelas;Email\n001;Siti Aminah;;-'],
])('%s keeps the stored value', async ([, content], { campus, importFile, listRoster }) => {
  await createRosterEntry(campus, {
    studentNumber: '001',
    classGroup: 'TE-1A',
    email: 'siti@campus.example',
  });

  await importFile(content);

  expect(await listRoster()).toMatchObject([
    { fullName: 'Siti Aminah', classGroup: 'TE-1A', email: 'siti@campus.example' },
  ]);
});

test('keeps a student whom the file does not list', async ({ campus, importFile, listRoster }) => {
  await createRosterEntry(campus, { studentNumber: '001' });

  await importFile('NIM,Nama\n002,Budi');

  expect(await listRoster()).toMatchObject([{ studentNumber: '001' }, { studentNumber: '002' }]);
});

test('two students can exchange their e-mails', async ({ importFile, listRoster }) => {
  await importFile('NIM,Nama,Email\n001,Siti,budi@campus.example\n002,Budi,siti@campus.example');

  await importFile('NIM,Nama,Email\n001,Siti,siti@campus.example\n002,Budi,budi@campus.example');

  expect(await listRoster()).toMatchObject([
    { email: 'siti@campus.example' },
    { email: 'budi@campus.example' },
  ]);
});

test('an account with the imported e-mail gets the courses of its class', async ({
  campus,
  course,
  importFile,
}) => {
  const user = await createUser(campus, { email: 'siti@campus.example' });

  await importFile('NIM,Nama,Kelas,Email\n001,Siti,TE-1A,Siti@Campus.example');

  expect((await campus.request(user, 'GET', '/courses')).body.items).toMatchObject([{ id: course.id }]);
});

test('returns 413 for a file over 10 MB', async ({ importFile }) => {
  expect((await importFile(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'))).status).toBe(413);
});

test('returns 403 for a lecturer', async ({ campus, lecturer }) => {
  expect((await uploadImport(campus, lecturer, 'roster', 'NIM,Nama\n001,Siti')).status).toBe(403);
});
