import type { Term, TermInput } from '@campus/domain';
import type { Database } from '../../database/schema.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';

const translateConflict = translateUniqueViolation('term_exists', 'name already belongs to a term');

export function listTerms(database: Database): Promise<Term[]> {
  return database.selectFrom('terms').selectAll().orderBy('startDate', 'desc').execute();
}

export function insertTerm(database: Database, term: TermInput): Promise<Term> {
  return database
    .insertInto('terms')
    .values(term)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(translateConflict);
}

export function updateTerm(database: Database, id: string, term: TermInput): Promise<Term | undefined> {
  return database
    .updateTable('terms')
    .set(term)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
    .catch(translateConflict);
}

export async function deleteTerm(database: Database, id: string): Promise<void> {
  await database.deleteFrom('terms').where('id', '=', id).execute();
}
