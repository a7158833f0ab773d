import type { Area } from '@campus/domain';
import type { Database } from '../../../database/schema.ts';
import { listAreas } from '../../areas/area-repository.ts';
import type { ProblemLists } from '../import-problems.ts';
import { normalizeText } from '../table/sheet.ts';
import { createCellProblem } from '../table/table-row.ts';
import { listAccounts, listClassKeys, type Account } from './timetable-read-repository.ts';
import type { TimetableRow } from './timetable-rows.ts';

export type ResolvedRow = TimetableRow & { area: Area; lecturers: Account[] };

function getAreaKey(name: string): string {
  return normalizeText(name).toLowerCase();
}

function resolveArea(
  row: TimetableRow,
  areasByKey: Map<string, Area[]>,
  { errors }: ProblemLists,
): Area | undefined {
  const areas = areasByKey.get(getAreaKey(row.areaName)) ?? [];
  const activeAreas = areas.filter((area) => area.active);
  if (activeAreas.length === 1) return activeAreas[0];

  const absenceCause = areas.length === 0 ? 'unknown_area' : 'inactive_area';
  errors.push(
    createCellProblem(activeAreas.length > 1 ? 'ambiguous_area' : absenceCause, row.source, 'areaName'),
  );
  return undefined;
}

function resolveLecturers(
  row: TimetableRow,
  accountsByEmail: Map<string, Account>,
  { warnings }: ProblemLists,
): Account[] {
  return row.lecturerEmails.flatMap((email) => {
    const account = accountsByEmail.get(email);
    if (account?.isEmailVerified) return account;
    const cause = account ? 'unverified_lecturer' : 'unknown_lecturer';
    warnings.push({ ...createCellProblem(cause, row.source, 'lecturerEmails'), value: email });
    return [];
  });
}

/** A lecturer or class occurs in many rows, and is reported at the first of them. */
function removeRepeatedWarnings(problems: ProblemLists): void {
  const groups = Map.groupBy(problems.warnings, ({ cause, sheet, value }) => `${cause} ${value || sheet}`);
  problems.warnings = [...groups.values()].flatMap((group) => group.slice(0, 1));
}

/** Looks up the area, lecturers and class group of each row, and omits a row without a usable area. */
export async function resolveReferences(
  database: Database,
  rows: TimetableRow[],
  problems: ProblemLists,
): Promise<ResolvedRow[]> {
  const areasByKey = Map.groupBy(await listAreas(database), ({ name }) => getAreaKey(name));
  const accounts = await listAccounts(database, [...new Set(rows.flatMap((row) => row.lecturerEmails))]);
  const accountsByEmail = new Map(accounts.map((account) => [account.email, account]));
  const classKeys = new Set(await listClassKeys(database));

  const resolvedRows = rows.flatMap((row) => {
    if (!classKeys.has(row.classGroup.toLowerCase()))
      problems.warnings.push(createCellProblem('empty_class', row.source, 'classGroup'));
    const lecturers = resolveLecturers(row, accountsByEmail, problems);
    const area = resolveArea(row, areasByKey, problems);
    return area ? { ...row, area, areaName: area.name, lecturers } : [];
  });
  removeRepeatedWarnings(problems);
  return resolvedRows;
}
