import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createWorkbook } from '../../../../test/factories/import-factories.ts';
import { readTable } from './read-table.ts';
import { readWorkbook } from './read-workbook.ts';
import { unpackWorkbook } from './unpack-workbook.ts';

const TWO_CLASS_SHEETS = [
  {
    sheet: 'TE-1A',
    data: [
      ['NIM', 'Nama'],
      ['001', 'Siti'],
    ],
  },
  {
    sheet: 'TE-1B',
    data: [
      ['Nama', 'NIM'],
      ['Budi', '002'],
    ],
  },
];

/** Gives a workbook a feature that write-excel-file cannot write. */
function replaceXml(content, pattern, replacement) {
  const entries = [...unpackWorkbook(content)].map(([path, xml]) => [
    path,
    Buffer.from(xml.toString().replace(pattern, replacement)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

test.each([
  ['text with leading zeros', '0012345', '0012345'],
  ['a number', 202701001234, '202701001234'],
  ['a number whose format adds zeros', { value: 12345, format: '0000000' }, '0012345'],
  ['a number with two decimals', { value: 9.4, format: '0.00' }, '9.40'],
  ['a number of 17 digits', 12345678901234500, '1.23456789012345E+16'],
  ['a time', { value: 8 / 24, format: 'hh:mm' }, '08:00'],
  ['a date', { value: new Date('2027-01-02'), format: 'd-mmm' }, '2027-01-02 00:00'],
])('reads a cell with %s', async (_, cell, expectedText) => {
  const [sheet] = await readWorkbook(await createWorkbook([[cell]]));

  expect(sheet.rows).toEqual([[expectedText]]);
});

test('applies a merged cell to each of its rows and to no other', async () => {
  const content = await createWorkbook([
    [{ value: 'Senin', rowSpan: 2 }, 'EL101'],
    [null, 'EL102'],
    [null, 'EL103'],
  ]);

  const [sheet] = await readWorkbook(content);

  expect(sheet.rows.map(([weekday]) => weekday)).toEqual(['Senin', 'Senin', '']);
});

test('reads the rows of every sheet', async () => {
  const content = await writeXlsxFile(TWO_CLASS_SHEETS).toBuffer();

  expect(await readTable(content, 'roster', { errors: [], warnings: [] })).toMatchObject([
    { sheet: 'TE-1A', row: 2, cells: { studentNumber: '001' } },
    { sheet: 'TE-1B', row: 2, cells: { studentNumber: '002' } },
  ]);
});

test('warns of a sheet without the required columns', async () => {
  const content = await writeXlsxFile([
    { sheet: 'Notes', data: [['Draft']] },
    ...TWO_CLASS_SHEETS,
  ]).toBuffer();
  const problems = { errors: [], warnings: [] };

  await readTable(content, 'roster', problems);

  expect(problems.warnings).toMatchObject([{ cause: 'skipped_sheet', sheet: 'Notes' }]);
});

test('ignores a hidden sheet', async () => {
  const content = await writeXlsxFile(TWO_CLASS_SHEETS).toBuffer();

  const sheets = await readWorkbook(replaceXml(content, 'name="TE-1A"', 'name="TE-1A" state="hidden"'));

  expect(sheets.map(({ name }) => name)).toEqual(['TE-1B']);
});

test('does not read a failed formula as an empty cell', async () => {
  const content = await createWorkbook([[1, 'Siti']]);

  const [sheet] = await readWorkbook(
    replaceXml(content, /<c r="A1".*?<\/c>/, '<c r="A1" t="e"><v>#REF!</v></c>'),
  );

  expect(sheet.rows).toEqual([['#ERROR!', 'Siti']]);
});

test('refuses a small workbook that unpacks to 70 MB', async () => {
  const content = Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(70 * 1024 * 1024) }));

  await expect(readWorkbook(content)).rejects.toMatchObject({ errors: [{ cause: 'workbook_too_large' }] });
});

test('refuses a truncated workbook', async () => {
  const content = (await createWorkbook([['NIM', 'Nama']])).subarray(0, 700);

  await expect(readWorkbook(content)).rejects.toMatchObject({ errors: [{ cause: 'unreadable_file' }] });
});
