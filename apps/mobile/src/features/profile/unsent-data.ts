import type { LocalDatabase } from '../../database/local-schema';
import { CHECK_IN_KIND } from '../attendance/check-in-repository';

export interface UnsentData {
  checkInCount: number;
  recordCount: number;
}

/** Counts what exists only on this phone. A check-in that the server refused is not counted: it can never be sent. */
export async function countUnsentData(database: LocalDatabase): Promise<UnsentData> {
  const entries = await database.selectFrom('outboxEntries').select(['kind', 'errorCode']).execute();
  return {
    checkInCount: entries.filter(({ kind, errorCode }) => kind === CHECK_IN_KIND && errorCode === null)
      .length,
    recordCount: entries.filter(({ kind }) => kind !== CHECK_IN_KIND).length,
  };
}
