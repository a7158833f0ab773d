import { createImportProblem, type RosterEntryInput, type RosterImportRow } from '@campus/domain';
import { computeChange } from '../import-changes.ts';
import type { ProblemLists } from '../import-problems.ts';
import { createCellProblem, type ParsedRow } from '../table/table-row.ts';
import { ROSTER_VALUE_COLUMNS, type RosterRow } from './roster-rows.ts';

type PlannedEntry = ParsedRow<RosterImportRow>;

/** An empty cell, like an absent column, keeps the stored value. */
function planEntry(row: RosterRow, storedEntry: RosterEntryInput | undefined): PlannedEntry {
  const entry = {
    studentNumber: storedEntry?.studentNumber ?? row.studentNumber,
    fullName: row.fullName,
    classGroup: row.classGroup || (storedEntry?.classGroup ?? ''),
    email: row.email || (storedEntry?.email ?? null),
  };
  return { ...entry, ...computeChange(ROSTER_VALUE_COLUMNS, storedEntry, entry), source: row.source };
}

function checkEmails(
  entries: PlannedEntry[],
  unlistedEntries: RosterEntryInput[],
  problems: ProblemLists,
): void {
  const numbersByEmail = new Map(unlistedEntries.map(({ email, studentNumber }) => [email, studentNumber]));
  for (const { email, studentNumber, source } of entries) {
    if (!email) continue;
    const ownerNumber = numbersByEmail.get(email);
    if (ownerNumber)
      problems.errors.push({
        ...createCellProblem('email_in_use', source, 'email', ownerNumber),
        value: email,
      });
    else numbersByEmail.set(email, studentNumber);
  }
}

/** A number that lost its leading zeros would otherwise add a stored student a second time. */
function checkLeadingZeros(
  addedEntries: PlannedEntry[],
  unlistedEntries: RosterEntryInput[],
  problems: ProblemLists,
): void {
  const trimZeros = (studentNumber: string): string => studentNumber.replace(/^0+/, '');
  const storedNumbers = new Map(
    unlistedEntries.map(({ studentNumber }) => [trimZeros(studentNumber), studentNumber]),
  );
  for (const { studentNumber, source } of addedEntries) {
    const storedNumber = storedNumbers.get(trimZeros(studentNumber));
    if (storedNumber)
      problems.errors.push(createCellProblem('leading_zeros_differ', source, 'studentNumber', storedNumber));
  }
}

/** Returns the length that more than half of the student numbers have, or 0. */
function findMajorityLength(rows: RosterRow[]): number {
  const rowsByLength = Map.groupBy(rows, ({ studentNumber }) => studentNumber.length);
  return [...rowsByLength].find(([, group]) => group.length > rows.length / 2)?.[0] ?? 0;
}

function warnOfAddedEntries(
  addedEntries: PlannedEntry[],
  majorityLength: number,
  { warnings }: ProblemLists,
): void {
  for (const { studentNumber, source } of addedEntries) {
    if (/^[1-9]\d*$/.test(studentNumber) && studentNumber.length < majorityLength)
      warnings.push(createCellProblem('short_student_number', source, 'studentNumber'));
    if (source.cells.classGroup === '')
      warnings.push(createCellProblem('missing_class', source, 'classGroup'));
  }
  if (addedEntries.some(({ source }) => source.cells.classGroup === undefined))
    warnings.push(createImportProblem('missing_class', { column: 'classGroup' }));
}

/** Returns each listed student as the roster holds them after the import. */
export function planRoster(
  rows: RosterRow[],
  storedEntries: RosterEntryInput[],
  problems: ProblemLists,
): RosterImportRow[] {
  const storedByNumber = new Map(storedEntries.map((entry) => [entry.studentNumber.toLowerCase(), entry]));
  const entries = rows.map((row) => planEntry(row, storedByNumber.get(row.studentNumber.toLowerCase())));

  const listedNumbers = new Set(entries.map(({ studentNumber }) => studentNumber));
  const unlistedEntries = storedEntries.filter(({ studentNumber }) => !listedNumbers.has(studentNumber));
  const addedEntries = entries.filter(({ change }) => change === 'added');
  checkEmails(entries, unlistedEntries, problems);
  checkLeadingZeros(addedEntries, unlistedEntries, problems);
  warnOfAddedEntries(addedEntries, findMajorityLength(rows), problems);

  return entries.map(({ source, ...entry }) => entry);
}
