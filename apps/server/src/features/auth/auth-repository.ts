import type { Expression, ExpressionBuilder, Insertable, SqlBool } from 'kysely';
import { prepareBatchedLookup } from '../../database/batched-lookup.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { TokenSubject } from './access-token-codec.ts';

/** The authenticated user of a request. */
export interface Actor extends TokenSubject {
  isAdmin: boolean;
}

interface TokenRotation {
  presentedHash: Buffer;
  nextHash: Buffer;
  now: Date;
  expiresAt: Date;
}

function matchRefreshToken(
  builder: ExpressionBuilder<Tables, 'authSessions'>,
  tokenHash: Buffer,
): Expression<SqlBool> {
  return builder('refreshTokenHash', '=', tokenHash).or('previousRefreshTokenHash', '=', tokenHash);
}

export function insertAuthSession(
  database: Database,
  authSession: Insertable<Tables['authSessions']>,
): Promise<{ id: string }> {
  return database.insertInto('authSessions').values(authSession).returning('id').executeTakeFirstOrThrow();
}

/** The presented token stays valid until its successor is presented, because the response can be lost. */
export function rotateRefreshToken(
  database: Database,
  { presentedHash, nextHash, now, expiresAt }: TokenRotation,
): Promise<{ id: string; userId: string } | undefined> {
  return database
    .updateTable('authSessions')
    .set({ previousRefreshTokenHash: presentedHash, refreshTokenHash: nextHash, expiresAt })
    .where((builder) => matchRefreshToken(builder, presentedHash))
    .where('expiresAt', '>', now)
    .where('userId', 'is not', null)
    .returning(['id', 'userId'])
    .$narrowType<{ userId: string }>()
    .executeTakeFirst();
}

export async function isTokenOfDeletedAccount(database: Database, tokenHash: Buffer): Promise<boolean> {
  const authSession = await database
    .selectFrom('authSessions')
    .select('userId')
    .where((builder) => matchRefreshToken(builder, tokenHash))
    .executeTakeFirst();
  return authSession?.userId === null;
}

export const findActor = prepareBatchedLookup<keyof TokenSubject, Actor>('find_actor', (database, bindId) =>
  database
    .selectFrom('authSessions')
    .innerJoin('users', 'users.id', 'authSessions.userId')
    .select(['users.id as userId', 'authSessions.id as authSessionId', 'users.isAdmin'])
    .where('authSessions.id', '=', bindId('authSessionId'))
    .where('users.id', '=', bindId('userId')),
);

export async function deleteAuthSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database
    .deleteFrom('authSessions')
    .where((builder) => matchRefreshToken(builder, tokenHash))
    .execute();
}

export async function deleteUserAuthSessions(
  database: Database,
  userId: string,
  keptId: string | null,
): Promise<void> {
  await database
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptId)
    .execute();
}

/** Keeps the sessions of deleted accounts, which tell a returning phone to erase its data. */
export async function deleteExpiredAuthSessions(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('authSessions')
    .where('expiresAt', '<=', now)
    .where('userId', 'is not', null)
    .execute();
}
