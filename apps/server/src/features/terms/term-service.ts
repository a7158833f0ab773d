import type { Page, Term, TermInput } from '@campus/domain';
import { requireFound } from '../../api-error.ts';
import { getCampusDate, getCampusTime } from '../../campus-time.ts';
import type { ServerContext } from '../../server-context.ts';
import * as courseRepository from '../courses/course-repository.ts';
import { assertNoHeldSessions } from '../courses/course-service.ts';
import { reconcileClassEnrollments } from '../enrollments/enrollment-repository.ts';
import { reconcileSessions } from '../schedules/session-generation-repository.ts';
import * as termRepository from './term-repository.ts';

export async function listTerms({ database }: ServerContext): Promise<Page<Term>> {
  return { items: await termRepository.listTerms(database), nextCursor: null };
}

export function createTerm({ database }: ServerContext, input: TermInput): Promise<Term> {
  return termRepository.insertTerm(database, input);
}

/** Adds and removes future sessions to match the new dates and holidays. */
export function updateTerm(context: ServerContext, id: string, input: TermInput): Promise<Term> {
  return context.database.transaction().execute(async (transaction) => {
    const term = requireFound(await termRepository.updateTerm(transaction, id, input), 'term', id);
    await reconcileSessions(
      transaction,
      await courseRepository.listCourseIds(transaction, id),
      getCampusTime(context),
    );
    await reconcileClassEnrollments(transaction, getCampusDate(context));
    return term;
  });
}

export function deleteTerm(context: ServerContext, id: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await assertNoHeldSessions(context, transaction, await courseRepository.listCourseIds(transaction, id));
    await termRepository.deleteTerm(transaction, id);
  });
}
