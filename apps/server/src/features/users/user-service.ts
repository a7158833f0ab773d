import {
  fullNameSchema,
  idSchema,
  type ManagedUser,
  type Page,
  type SearchQuery,
  type User,
} from '@campus/domain';
import * as v from 'valibot';
import { ApiError, requireFound } from '../../api-error.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import * as linkRepository from '../roster-links/link-repository.ts';
import * as rosterRepository from '../roster/roster-repository.ts';
import { toUser } from './user-mapper.ts';
import * as userRepository from './user-repository.ts';

const PAGE_SIZE = 50;
const sortKeySchema = v.object({ fullName: fullNameSchema, id: idSchema });

export async function getUserRow(database: Database, userId: string): Promise<userRepository.UserRow> {
  return requireFound(await userRepository.findUser(database, userId), 'user', userId);
}

/** Until the transaction ends, nothing else can change the user or insert a row that references them. */
export async function lockUserRow(transaction: Database, userId: string): Promise<userRepository.UserRow> {
  await userRepository.lockUser(transaction, userId);
  return getUserRow(transaction, userId);
}

export async function getUser({ database }: ServerContext, userId: string): Promise<User> {
  return toUser(await getUserRow(database, userId));
}

export async function searchUsers(
  { database }: ServerContext,
  { search, cursor }: SearchQuery,
): Promise<Page<ManagedUser>> {
  const after = parseCursor(sortKeySchema, cursor);
  const rows = await userRepository.searchUsers(database, { search, after, limit: PAGE_SIZE + 1 });
  const users = rows.map((row) => ({ ...toUser(row), hasDuplicateNumber: row.hasDuplicateNumber }));
  return createPage(users, PAGE_SIZE, ({ fullName, id }) => ({ fullName, id }));
}

export async function assertNotLastAdministrator(transaction: Database, userId: string): Promise<void> {
  const administratorIds = await userRepository.lockAdministratorIds(transaction);
  if (administratorIds.length === 1 && administratorIds[0] === userId) {
    throw new ApiError('last_administrator', `user ${userId} is the only administrator`);
  }
}

/** A staff role requires a verified e-mail, because anyone can sign up under a lecturer's name and address. */
export async function assertEmailVerified(database: Database, userId: string): Promise<void> {
  const { isEmailVerified } = await getUserRow(database, userId);
  if (!isEmailVerified)
    throw new ApiError('email_not_verified', `user ${userId} has not verified their e-mail`);
}

export async function setAdminFlag(context: ServerContext, userId: string, isAdmin: boolean): Promise<User> {
  await context.database.transaction().execute(async (transaction) => {
    if (isAdmin) await assertEmailVerified(transaction, userId);
    else await assertNotLastAdministrator(transaction, userId);
    await userRepository.updateUser(transaction, userId, { isAdmin });
  });
  return getUser(context, userId);
}

/** Unlinks the account from a roster entry that has another number. */
export async function correctStudentNumber(
  context: ServerContext,
  userId: string,
  studentNumber: string,
): Promise<User> {
  await context.database.transaction().execute(async (transaction) => {
    await userRepository.updateUser(transaction, userId, { studentNumber });
    const entry = await rosterRepository.findLinkedEntry(transaction, userId);
    if (entry && entry.studentNumber.toLowerCase() !== studentNumber.toLowerCase())
      await linkRepository.unlinkEntry(transaction, entry.id);
  });
  return getUser(context, userId);
}
