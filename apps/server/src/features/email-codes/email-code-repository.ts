import type { Database } from '../../database/schema.ts';
import type { CodePurpose } from '../../database/tables/account-tables.ts';

interface CodeOwner {
  userId: string;
  purpose: CodePurpose;
}

/** An earlier code stays valid until the new one is mailed. */
export async function upsertCodeRequest(database: Database, id: string, owner: CodeOwner): Promise<void> {
  await database
    .insertInto('emailCodes')
    .values({ id, ...owner, attemptCount: 0 })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet({ id }))
    .execute();
}

export function findCodeRecipient(
  database: Database,
  id: string,
): Promise<{ email: string; purpose: CodePurpose } | undefined> {
  return database
    .selectFrom('emailCodes')
    .innerJoin('users', 'users.id', 'emailCodes.userId')
    .select(['email', 'purpose'])
    .where('emailCodes.id', '=', id)
    .executeTakeFirst();
}

export async function setCodeHash(
  database: Database,
  id: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .updateTable('emailCodes')
    .set({ codeHash, expiresAt, attemptCount: 0 })
    .where('id', '=', id)
    .execute();
}

/** Counts an attempt and returns the hash, unless the code has expired or has no attempts left. */
export async function claimCodeAttempt(
  database: Database,
  owner: CodeOwner,
  now: Date,
  maxAttemptCount: number,
): Promise<string | undefined> {
  const row = await database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and({ ...owner }))
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', maxAttemptCount)
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash ?? undefined;
}

/** Resolves to false when a parallel request has already used the code. */
export async function deleteCode(database: Database, userId: string, codeHash: string): Promise<boolean> {
  const result = await database
    .deleteFrom('emailCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return result.numDeletedRows === 1n;
}
