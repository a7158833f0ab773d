import type { LinkRequest, LinkRequestCount, LinkRequestFilter, Page, RosterLink } from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import type { Actor } from '../auth/auth-repository.ts';
import * as linkRepository from './link-repository.ts';

export async function countRequestsByClass(
  { database }: ServerContext,
  actor: Actor,
): Promise<Page<LinkRequestCount>> {
  return { items: await linkRepository.countRequestsByClass(database, actor), nextCursor: null };
}

export async function listRequests(
  { database }: ServerContext,
  actor: Actor,
  filter: LinkRequestFilter,
): Promise<Page<LinkRequest>> {
  return { items: await linkRepository.listRequests(database, actor, filter), nextCursor: null };
}

/** Confirms all links or none. */
export function confirmLinks({ database }: ServerContext, actor: Actor, links: RosterLink[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const link of links) {
      if (!(await linkRepository.confirmRequest(transaction, actor, link))) {
        throw new ApiError(
          'link_conflict',
          `user ${link.userId} has no pending request for roster entry ${link.rosterEntryId}`,
        );
      }
    }
    await linkRepository.copyNumbersToAccounts(
      transaction,
      links.map((link) => link.rosterEntryId),
    );
  });
}

export function removeLink({ database }: ServerContext, entryId: string): Promise<void> {
  return linkRepository.unlinkEntry(database, entryId);
}
