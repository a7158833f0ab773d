import { expect, test } from 'vitest';
import { readTable } from '../table/read-table.ts';
import { planRoster } from './roster-plan.ts';
import { parseRosterRows } from './roster-rows.ts';

async function planLines(lines, storedEntries = []) {
  const problems = { errors: [], warnings: [] };
  const tableRows = await readTable(
    Buffer.from(['NIM;Nama;Kelas;Email', ...lines].join('\n')),
    'roster',
    problems,
  );
  const rows = planRoster(parseRosterRows(tableRows, problems), storedEntries, problems);
  return { rows, ...problems };
}

const STORED_ENTRY = {
  studentNumber: '0012345',
  fullName: 'Siti',
  classGroup: 'TE-1A',
  email: 'siti@campus.example',
};

test.each([
  [';Siti;TE-1A', 'missing_value', 'studentNumber', ''],
  ['00#1;Siti;TE-1A', 'invalid_student_number', 'studentNumber', '00#1'],
  ['1,23457E+16;Siti;TE-1A', 'lost_precision', 'studentNumber', '1,23457E+16'],
  ['001;Siti;2027-01-02 00:00', 'converted_to_date', 'classGroup', '2027-01-02 00:00'],
  ['001;Jos\uFFFD;TE-1A', 'invalid_text', 'fullName', 'Jos\uFFFD'],
  [`001;${'A'.repeat(101)};TE-1A`, 'value_too_long', 'fullName', 'A'.repeat(101)],
  ['001;\u001B[32mSiti;TE-1A', 'invalid_text', 'fullName', '\uFFFD[32mSiti'],
  ['001;#REF!;TE-1A', 'formula_error', 'fullName', '#REF!'],
  ['001;Siti;TE-1A;siti@campus', 'invalid_email', 'email', 'siti@campus'],
  ['001;Siti;S.T.;TE-1A;siti@campus.example', 'extra_cell', null, 'siti@campus.example'],
])('reports the row %j as %s', async (line, cause, column, value) => {
  expect((await planLines([line])).errors).toMatchObject([{ cause, row: 2, column, value }]);
});

test.each(["'0012345", '="0012345"'])('reads %s as the student number 0012345', async (cell) => {
  expect((await planLines([`${cell};Siti;TE-1A`])).rows).toMatchObject([{ studentNumber: '0012345' }]);
});

test('imports identical rows once, with a warning', async () => {
  expect(await planLines(['001;Siti;TE-1A', '001;Siti;TE-1A'])).toMatchObject({
    rows: [{ studentNumber: '001' }],
    warnings: [{ cause: 'repeated_row', row: 3, conflictsWith: '2' }],
  });
});

test('reports two students with one number', async () => {
  const { errors } = await planLines(['a01;Siti;TE-1A', 'A01;Budi;TE-1A']);

  expect(errors).toMatchObject([{ cause: 'conflicting_rows', row: 3, value: 'A01', conflictsWith: '2' }]);
});

test('reports the e-mail of another stored student', async () => {
  const { errors } = await planLines(['002;Budi;TE-1A;siti@campus.example'], [STORED_ENTRY]);

  expect(errors).toMatchObject([{ cause: 'email_in_use', row: 2, conflictsWith: '0012345' }]);
});

test('reports a stored number that lost its leading zeros', async () => {
  const { errors } = await planLines(['12345;Siti;TE-1A'], [STORED_ENTRY]);

  expect(errors).toMatchObject([{ cause: 'leading_zeros_differ', value: '12345', conflictsWith: '0012345' }]);
});

test('warns of a new number that is shorter than most', async () => {
  const { warnings } = await planLines(['1012345;Siti;TE-1A', '1012346;Budi;TE-1A', '912347;Citra;TE-1A']);

  expect(warnings).toMatchObject([{ cause: 'short_student_number', row: 4, value: '912347' }]);
});

test('warns of a new student with an empty class cell', async () => {
  expect((await planLines(['001;Siti;'])).warnings).toMatchObject([{ cause: 'missing_class', row: 2 }]);
});
