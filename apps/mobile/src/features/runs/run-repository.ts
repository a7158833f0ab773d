import { RUN_KIND, type PersonalRecord, type Run } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { summarizeRun, type RunSummary } from './run-summary';

export const RUN_PAGE_SIZE = 10;

export interface RunListItem extends Pick<
  RunSummary,
  'id' | 'startedAtMs' | 'distanceM' | 'movingSeconds' | 'thumbnailPath'
> {
  /** Null once the run is uploaded. */
  outboxEntryId: number | null;
  /** Set when the server refused the run. */
  errorCode: string | null;
}

export type RunCursor = Pick<RunSummary, 'startedAtMs' | 'id'>;

export async function updateRunSummaries(
  transaction: LocalDatabase,
  records: PersonalRecord<Run>[],
): Promise<void> {
  for (const { id, data } of records) {
    if (data) await transaction.replaceInto('runSummaries').values(summarizeRun(id, data)).execute();
    else await transaction.deleteFrom('runSummaries').where('id', '=', id).execute();
  }
}

/** Lists one page of the runs that started before `cursor`, newest first. */
export function listRuns(database: LocalDatabase, cursor: RunCursor | null = null): Promise<RunListItem[]> {
  const query = database
    .selectFrom('runSummaries')
    .leftJoin('outboxEntries', (join) =>
      join.on('kind', '=', RUN_KIND).onRef('recordId', '=', 'runSummaries.id'),
    )
    .select(['runSummaries.id', 'startedAtMs', 'distanceM', 'movingSeconds', 'thumbnailPath'])
    .select(['outboxEntries.id as outboxEntryId', 'errorCode'])
    .orderBy('startedAtMs', 'desc')
    .orderBy('runSummaries.id', 'desc')
    .limit(RUN_PAGE_SIZE);
  if (!cursor) return query.execute();
  return query
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startedAtMs', 'runSummaries.id'), '<', tuple(cursor.startedAtMs, cursor.id)),
    )
    .execute();
}

/** Resolves to null unless the server refused the run. */
export async function findUploadErrorCode(database: LocalDatabase, runId: string): Promise<string | null> {
  const entry = await database
    .selectFrom('outboxEntries')
    .select('errorCode')
    .where('kind', '=', RUN_KIND)
    .where('recordId', '=', runId)
    .executeTakeFirst();
  return entry?.errorCode ?? null;
}
