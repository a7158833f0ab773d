import { fullNameSchema, idSchema, type Page, type User, type UserSearch } from '@campus/domain';
import * as v from 'valibot';
import { ApiError, requireFound } from '../../api-error.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import { toUser } from './user-mapper.ts';
import * as userRepository from './user-repository.ts';

const PAGE_SIZE = 50;
const sortKeySchema = v.object({ fullName: fullNameSchema, id: idSchema });

export async function getUser({ database }: ServerContext, userId: string): Promise<User> {
  return toUser(requireFound(await userRepository.findUser(database, userId), 'user', userId));
}

export async function searchUsers(
  { database }: ServerContext,
  { search, cursor }: UserSearch,
): Promise<Page<User>> {
  const after = parseCursor(sortKeySchema, cursor);
  const rows = await userRepository.searchUsers(database, { search, after, limit: PAGE_SIZE + 1 });
  return createPage(rows.map(toUser), PAGE_SIZE, ({ fullName, id }) => ({ fullName, id }));
}

async function assertNotLastAdministrator(transaction: Database, userId: string): Promise<void> {
  const administratorIds = await userRepository.lockAdministratorIds(transaction);
  if (administratorIds.length === 1 && administratorIds[0] === userId) {
    throw new ApiError('last_administrator', `user ${userId} is the only administrator`);
  }
}

export function setAdminFlag({ database }: ServerContext, userId: string, isAdmin: boolean): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    if (!isAdmin) await assertNotLastAdministrator(transaction, userId);
    return toUser(
      requireFound(await userRepository.updateUser(transaction, userId, { isAdmin }), 'user', userId),
    );
  });
}
