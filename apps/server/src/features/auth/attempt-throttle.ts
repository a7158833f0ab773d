import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@campus/domain';
import { sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';

const ATTEMPT_LIMITS = {
  password: { maxAttemptCount: 10, windowMs: 15 * MINUTE_MS },
  'code-request': { maxAttemptCount: 3, windowMs: 15 * MINUTE_MS },
  'daily-code-request': { maxAttemptCount: 10, windowMs: DAY_MS },
};

type ThrottledAction = keyof typeof ATTEMPT_LIMITS;

function hashKey(action: ThrottledAction, email: string): Buffer {
  return hash('sha256', `${action}:${email}`, 'buffer');
}

/** Counts an attempt before it is evaluated, so that parallel requests cannot exceed the limit. */
export async function consumeAttempt(
  { database, clock }: ServerContext,
  action: ThrottledAction,
  email: string,
): Promise<void> {
  const limit = ATTEMPT_LIMITS[action];
  const nowMs = clock.getNowMs();
  const isExpired = sql`attempt_counters.expires_at <= ${new Date(nowMs)}`;
  const { attemptCount, expiresAt } = await database
    .insertInto('attemptCounters')
    .values({ keyHash: hashKey(action, email), attemptCount: 1, expiresAt: new Date(nowMs + limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else attempt_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else attempt_counters.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > limit.maxAttemptCount) {
    const message = `${action} allows ${limit.maxAttemptCount} attempts until ${expiresAt.toISOString()}`;
    throw new ApiError('too_many_attempts', message);
  }
}

export async function resetAttempts(
  database: Database,
  action: ThrottledAction,
  email: string,
): Promise<void> {
  await database.deleteFrom('attemptCounters').where('keyHash', '=', hashKey(action, email)).execute();
}

export async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('attemptCounters').where('expiresAt', '<=', now).execute();
}
