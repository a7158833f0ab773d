import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { connectDatabase } from '../src/database/connect-database.ts';
import type { Database } from '../src/database/schema.ts';
import { OperatorError } from '../src/operator-error.ts';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const MACOS_SOCKET_DIRECTORY = '/tmp';

export const DEVELOPMENT_DATABASE_NAME =
  URL.parse(process.env.DATABASE_URL ?? '')?.pathname.slice(1) || 'campus_development';

function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : MACOS_SOCKET_DIRECTORY;
  return `postgres:///?${new URLSearchParams({ host, user: userInfo().username }).toString()}`;
}

/** Returns the URL of `databaseName` on the server of DATABASE_URL, which defaults to the local Unix socket. */
export function getDatabaseUrl(databaseName: string): string {
  const url = URL.parse(getServerUrl());
  if (!url)
    throw new OperatorError('DATABASE_URL must be a URL such as postgres://user@localhost:5432/campus');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenance(operation: (database: Database) => Promise<unknown>): Promise<void> {
  const database = await connectDatabase(getDatabaseUrl('postgres'));
  await operation(database).finally(() => database.destroy());
}

/** Creates the database if it is absent, and returns its URL. */
export async function ensureDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
  await runMaintenance(async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(database);
    if (rows.length > 0) return;
    await sql`create database ${sql.id(databaseName)} template ${sql.id(templateName)} encoding 'UTF8'`.execute(
      database.withoutPlugins(),
    );
  });
  return getDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenance((database) =>
    sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(database),
  );
}
