import { expect, test } from 'vitest';
import { readTable } from './read-table.ts';

function readRoster(content) {
  return readTable(Buffer.from(content), 'roster', { errors: [], warnings: [] });
}

const CLEAN_CSV = 'Student Number,Full Name,Class\n0012345,José Ma’ruf,TE-1A\n';

test.each([
  ['UTF-8', CLEAN_CSV],
  ['UTF-8 with a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('NIM;Nama;Kelas\r\n0012345;Jos\xE9 Ma\x92ruf;TE-1A\r\n', 'latin1')],
  ['tabs and carriage returns', 'NIM\tNama Mahasiswa\tKelas\r0012345\tJosé Ma’ruf\tTE-1A'],
  ['headings in another case and order', 'KELAS,nama,N.I.M.\nTE-1A,José Ma’ruf,0012345'],
  ['extra columns', 'No,NIM,Nama,Nama Ibu,Kelas\n1,0012345,José Ma’ruf,Aminah,TE-1A'],
  ['a title with commas', 'Daftar Mahasiswa, Teknik, 2027\n\nNIM;Nama;Kelas\n0012345;José Ma’ruf;TE-1A'],
  ['empty rows', 'NIM;Nama;Kelas\n\n;;\n0012345;José Ma’ruf;TE-1A\n;;\n'],
  ['a repeated header and a total', 'NIM;Nama;Kelas\n0012345;José Ma’ruf;TE-1A\nNIM;Nama;Kelas\nJumlah;1;'],
  ['invisible characters', 'NIM, Nama, Kelas\n\u200B0012345, Jose\u0301\u00A0 Ma’ruf , TE-1A'],
])('reads the same student from a file with %s', async (_, content) => {
  const rows = await readRoster(content);

  expect(rows.map(({ cells }) => cells)).toEqual([
    { studentNumber: '0012345', fullName: 'José Ma’ruf', classGroup: 'TE-1A' },
  ]);
});

test.each(['utf8', 'latin1'])('decodes the only accent of a long %s file', async (encoding) => {
  const rows = await readRoster(
    Buffer.from(`NIM,Nama\n${'001,Budi Santoso\n'.repeat(5000)}002,Hélène`, encoding),
  );

  expect(rows.at(-1).cells.fullName).toBe('Hélène');
});

test('keeps a zero-width non-joiner that is part of a name', async () => {
  const [{ cells }] = await readRoster('NIM,Nama\n001\u200C,علی\u200Cرضا');

  expect(cells).toEqual({ studentNumber: '001', fullName: 'علی\u200Cرضا' });
});

test('numbers rows as a spreadsheet program does', async () => {
  const rows = await readRoster('Roster\n\nNIM,Nama\n001,"Siti\nAminah"\n\n002,Budi');

  expect(rows.map(({ row }) => row)).toEqual([4, 6]);
});

test('accepts 50,000 rows', async () => {
  expect(await readRoster(`NIM,Nama\n${'1,A\n'.repeat(50_000)}`)).toHaveLength(50_000);
});

test.each([
  ['no content', '', { cause: 'no_rows' }],
  ['only a header', 'NIM,Nama\n', { cause: 'no_rows' }],
  ['no name column', 'NIM,Kelas\n001,TE-1A', { cause: 'missing_column', column: 'fullName' }],
  [
    'two name columns',
    'NIM,Nama,Nama\n001,Siti,Aminah',
    { cause: 'duplicate_column', column: 'fullName', row: 1 },
  ],
  ['an unclosed quote', 'NIM,Nama\n001,Siti\n002,"Budi\n003,Citra', { cause: 'unclosed_quote', row: 3 }],
  ['50,001 rows', `NIM,Nama\n${'1,A\n'.repeat(50_001)}`, { cause: 'too_many_rows' }],
  ['the XLS format', Buffer.from('d0cf11e0a1b11ae1'.padEnd(128, '0'), 'hex'), { cause: 'unreadable_file' }],
])('refuses a file with %s', async (_, content, error) => {
  await expect(readRoster(content)).rejects.toMatchObject({ errors: [error] });
});
