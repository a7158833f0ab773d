import {
  studentNumberChangeSchema,
  type Page,
  type RosterEntry,
  type RosterEntryInput,
  type SearchQuery,
} from '@campus/domain';
import { requireFound } from '../../api-error.ts';
import { getCampusDate } from '../../campus-time.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import { reconcileClassEnrollments } from '../enrollments/enrollment-repository.ts';
import * as linkRepository from '../roster-links/link-repository.ts';
import * as rosterRepository from './roster-repository.ts';

const PAGE_SIZE = 50;

/** Updates enrolments and accounts after the roster entries with `entryIds` were added or changed. */
export async function propagateRosterChanges(
  transaction: Database,
  entryIds: string[],
  today: string,
): Promise<void> {
  await reconcileClassEnrollments(transaction, today);
  await linkRepository.linkByVerifiedEmail(transaction, { entryIds });
  await linkRepository.copyNumbersToAccounts(transaction, entryIds);
}

async function getEntry({ database }: ServerContext, id: string): Promise<RosterEntry> {
  return requireFound(await rosterRepository.findEntry(database, id), 'roster entry', id);
}

export async function searchEntries(
  { database }: ServerContext,
  { search, cursor }: SearchQuery,
): Promise<Page<RosterEntry>> {
  const after = parseCursor(studentNumberChangeSchema, cursor);
  const entries = await rosterRepository.searchEntries(database, { search, after, limit: PAGE_SIZE + 1 });
  return createPage(entries, PAGE_SIZE, ({ studentNumber }) => ({ studentNumber }));
}

export async function createEntry(context: ServerContext, input: RosterEntryInput): Promise<RosterEntry> {
  const id = await context.database.transaction().execute(async (transaction) => {
    const entry = await rosterRepository.insertEntry(transaction, input);
    await propagateRosterChanges(transaction, [entry.id], getCampusDate(context));
    return entry.id;
  });
  return getEntry(context, id);
}

export async function updateEntry(
  context: ServerContext,
  id: string,
  input: RosterEntryInput,
): Promise<RosterEntry> {
  await context.database.transaction().execute(async (transaction) => {
    await rosterRepository.updateEntry(transaction, id, input);
    await propagateRosterChanges(transaction, [id], getCampusDate(context));
  });
  return getEntry(context, id);
}

export function deleteEntry({ database }: ServerContext, id: string): Promise<void> {
  return rosterRepository.deleteEntry(database, id);
}
