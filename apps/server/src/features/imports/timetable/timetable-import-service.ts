import type { TimetableImport } from '@campus/domain';
import { requireFound } from '../../../api-error.ts';
import type { Database } from '../../../database/schema.ts';
import { sortProblems, type ProblemLists } from '../import-problems.ts';
import { runImportTransaction, type ImportRequest } from '../import-transaction.ts';
import { readTable } from '../table/read-table.ts';
import { applyTimetable } from './apply-timetable.ts';
import { groupCourses } from './group-courses.ts';
import { resolveReferences } from './resolve-references.ts';
import { planTimetable } from './timetable-plan.ts';
import { countFutureSessions, listStoredCourses, lockTerm } from './timetable-read-repository.ts';
import { parseTimetableRows } from './timetable-rows.ts';

/** Creates and updates a term's courses with their lecturers, weekly schedules, sessions and enrolments. */
export async function importTimetable(
  database: Database,
  termId: string,
  request: ImportRequest,
): Promise<TimetableImport> {
  const { content, isDryRun, campusTime } = request;
  const problems: ProblemLists = { errors: [], warnings: [] };
  const fileRows = parseTimetableRows(await readTable(content, 'timetable', problems), problems);

  return runImportTransaction(database, isDryRun, async (transaction) => {
    requireFound(await lockTerm(transaction, termId), 'term', termId);
    const listedCourses = groupCourses(await resolveReferences(transaction, fileRows, problems), problems);
    const plans = planTimetable(listedCourses, await listStoredCourses(transaction, termId));
    // A dry run applies the plans too, so that its sessionCount comes from the real session generator.
    if (problems.errors.length === 0) await applyTimetable(transaction, termId, plans, request);

    const courseIds = plans.map(({ course }) => course.id);
    return {
      rows: plans.flatMap((plan) => plan.rows),
      courseCount: plans.length,
      sessionCount: await countFutureSessions(transaction, courseIds, campusTime.now),
      ...sortProblems(problems),
    };
  });
}
