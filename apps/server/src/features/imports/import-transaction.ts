import type { ImportResult } from '@campus/domain';
import { sql } from 'kysely';
import type { CampusTime } from '../../campus-time.ts';
import type { Database } from '../../database/schema.ts';
import { ImportRefusal } from './import-problems.ts';

export interface ImportRequest {
  content: Buffer;
  isDryRun: boolean;
  campusTime: CampusTime;
}

/** Runs one import at a time. A dry run is rolled back, and any other run with errors is refused. */
export function runImportTransaction<Result extends ImportResult>(
  database: Database,
  isDryRun: boolean,
  executeImport: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('import'))`.execute(transaction);
    await sql`savepoint before_import`.execute(transaction);
    const result = await executeImport(transaction);
    if (isDryRun) await sql`rollback to before_import`.execute(transaction);
    else if (result.errors.length > 0) throw new ImportRefusal(result.errors);
    return result;
  });
}
