import { CamelCasePlugin, Kysely, sql } from 'kysely';
import type { SqliteService } from '../device/storage-services';
import type { LocalDatabase } from './local-schema';
import { MIGRATIONS } from './migrations';
import { createSqliteDialect } from './sqlite-dialect';

// Kysely's Migrator uses no transaction on SQLite, so an app killed midway would keep half a migration.
function migrateLocalDatabase(database: LocalDatabase): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ userVersion: number }>`pragma user_version`.execute(transaction);
    const pendingMigrations = MIGRATIONS.slice(rows[0]?.userVersion);
    if (pendingMigrations.length === 0) return;
    for (const statement of pendingMigrations.flat()) await sql.raw(statement).execute(transaction);
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}

export async function openLocalDatabase(sqlite: SqliteService, name: string): Promise<LocalDatabase> {
  const database: LocalDatabase = new Kysely({
    dialect: createSqliteDialect(await sqlite.openDatabase(name)),
    plugins: [new CamelCasePlugin()],
  });
  await migrateLocalDatabase(database);
  return database;
}
