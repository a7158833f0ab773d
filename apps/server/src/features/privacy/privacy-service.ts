import type { Page } from '@campus/domain';
import type { ServerContext } from '../../server-context.ts';
import { listOwnCheckIns } from '../check-ins/check-in-service.ts';
import { listOwnExcuses } from '../excuses/excuse-service.ts';
import { schedulePhotoDeletion } from '../photos/photo-deletion.ts';
import * as photoRepository from '../photos/photo-repository.ts';
import * as rosterRepository from '../roster/roster-repository.ts';
import * as userRepository from '../users/user-repository.ts';
import { assertNotLastAdministrator, getUser, lockUserRow } from '../users/user-service.ts';
import * as exportRepository from './export-repository.ts';

async function collectPages<Item>(
  getPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await getPage(undefined);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await getPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

/** Returns one JSON document with all of the user's records. */
export async function exportUserData(context: ServerContext, userId: string): Promise<string> {
  const jsonBySection = {
    profile: JSON.stringify(await getUser(context, userId)),
    rosterEntry: JSON.stringify((await rosterRepository.findLinkedEntry(context.database, userId)) ?? null),
    checkIns: JSON.stringify(await collectPages((cursor) => listOwnCheckIns(context, userId, cursor))),
    excuses: JSON.stringify(await collectPages((cursor) => listOwnExcuses(context, userId, cursor))),
    personalRecords: await exportRepository.getPersonalRecordsJson(context.database, userId),
  };
  const members = Object.entries(jsonBySection).map(([name, json]) => `"${name}": ${json}`);
  return `{\n${members.join(',\n')}\n}`;
}

/** Foreign keys delete the user's rows, and keep their AuthSessions and the sessions they created without the user id. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await assertNotLastAdministrator(transaction, userId);
    await lockUserRow(transaction, userId);
    await schedulePhotoDeletion(
      context,
      transaction,
      await photoRepository.lockUserPhotoKeys(transaction, userId),
    );
    await userRepository.deleteUser(transaction, userId);
  });
}
