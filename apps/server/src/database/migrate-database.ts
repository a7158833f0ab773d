import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { throwOperatorError } from '../operator-error.ts';
import type { Database } from './schema.ts';

/** Applies pending migrations in one transaction, under an advisory lock that serializes server instances. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
  });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throwOperatorError('Cannot migrate the database of DATABASE_URL', error);
}
