import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../dev/local-databases.ts';
import { connectDatabase } from '../src/database/connect-database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';

const createUniqueName = () => `campus_test_${randomBytes(8).toString('hex')}`;

/** Creates the migrated template that each test's database is cloned from, and returns the function that drops it. */
export async function createTemplateDatabase() {
  const templateName = createUniqueName();
  const database = await connectDatabase(await ensureDatabase(templateName));
  await migrateDatabase(database).finally(() => database.destroy());
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  return () => dropDatabase(templateName);
}

export async function createTestDatabase() {
  const name = createUniqueName();
  const url = await ensureDatabase(name, process.env.TEMPLATE_DATABASE_NAME);
  return { name, url, drop: () => dropDatabase(name) };
}

/** Closes every connection to the database and refuses new ones, or admits them again. */
export async function setDatabaseAvailability(databaseName, isAvailable) {
  const database = await connectDatabase(getDatabaseUrl('postgres'));
  await sql`alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAvailable)}`.execute(
    database,
  );
  if (!isAvailable) {
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${databaseName} and usename = current_user`.execute(
      database,
    );
  }
  await database.destroy();
}
