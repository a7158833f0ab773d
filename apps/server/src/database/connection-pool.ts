import { SECOND_MS } from '@campus/domain';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ApiError } from '../api-error.ts';
import { getStatementName } from './prepared-query.ts';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention, system error.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|58)/;

type TimeoutOptions = Pick<
  pg.PoolConfig,
  'connectionTimeoutMillis' | 'query_timeout' | 'statement_timeout' | 'idle_in_transaction_session_timeout'
>;

function throwUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'database is unavailable', { cause });
}

function translateQueryError(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? ''))
    throwUnavailable(error);
  if (error.code === FOREIGN_KEY_VIOLATION) {
    throw new ApiError('not_found', `row referenced by ${error.constraint} does not exist`, { cause: error });
  }
  throw error;
}

function createTypeOverrides(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  // By default pg parses a date as local midnight, and leaves a bigint as text.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createTimeoutOptions(queryTimeoutMs: number | undefined): TimeoutOptions {
  return {
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Enforced by the client, for a database that does not answer.
    query_timeout: queryTimeoutMs,
    // Enforced by PostgreSQL, which thereby releases the locks of a client that has disconnected.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
  };
}

async function executeQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<unknown> {
  try {
    return await client.query({ name: getStatementName(text), text, values });
  } catch (error) {
    // After a client-side timeout the transaction can still be open, so the pool must not reuse the connection.
    if (!(error instanceof pg.DatabaseError)) void client.end();
    return translateQueryError(error);
  }
}

/** Creates a pool whose transient failures reject with the ApiError `service_unavailable`. */
export function createConnectionPool(databaseUrl: string, queryTimeoutMs?: number): PostgresPool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    types: createTypeOverrides(),
    ...createTimeoutOptions(queryTimeoutMs),
  });
  // An "error" event without a listener ends the process. The pool replaces the broken connection by itself.
  const ignoreConnectionError = (): void => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    options: pool.options,
    async connect() {
      const client = await pool.connect().catch(throwUnavailable);
      const query = (text: string, values: unknown[]): Promise<unknown> => executeQuery(client, text, values);
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
