import { getLocalDate, type RosterImport } from '@campus/domain';
import type { Database } from '../../../database/schema.ts';
import { propagateRosterChanges } from '../../roster/roster-service.ts';
import { sortProblems, type ProblemLists } from '../import-problems.ts';
import { runImportTransaction, type ImportRequest } from '../import-transaction.ts';
import { readTable } from '../table/read-table.ts';
import * as rosterImportRepository from './roster-import-repository.ts';
import { planRoster } from './roster-plan.ts';
import { parseRosterRows } from './roster-rows.ts';

/** Adds and updates the students in the file, and leaves the rest of the roster as it is. */
export async function importRoster(
  database: Database,
  { content, isDryRun, campusTime }: ImportRequest,
): Promise<RosterImport> {
  const problems: ProblemLists = { errors: [], warnings: [] };
  const fileRows = parseRosterRows(await readTable(content, 'roster', problems), problems);

  return runImportTransaction(database, isDryRun, async (transaction) => {
    const rows = planRoster(fileRows, await rosterImportRepository.listEntries(transaction), problems);
    const changedRows = rows.filter(({ change }) => change !== 'unchanged');
    if (!isDryRun && problems.errors.length === 0 && changedRows.length > 0) {
      const entryIds = await rosterImportRepository.upsertEntries(transaction, changedRows);
      const today = getLocalDate(campusTime.now.getTime(), campusTime.timeZone);
      await propagateRosterChanges(transaction, entryIds, today);
    }
    return { rows, ...sortProblems(problems) };
  });
}
