import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { OperatorError } from '../operator-error.ts';
import { createConnectionPool } from './connection-pool.ts';
import type { Database } from './schema.ts';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

/** Without `queryTimeoutMs`, a statement can run for as long as a migration needs. */
export async function connectDatabase(databaseUrl: string, queryTimeoutMs?: number): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createConnectionPool(databaseUrl, queryTimeoutMs) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await pingDatabase(database).catch((error: Error) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${String(error.cause)}). Start it or set DATABASE_URL; ` +
        'if your role is missing, run: sudo -u postgres createuser --createdb "$USER"',
    );
  });
  return database;
}
