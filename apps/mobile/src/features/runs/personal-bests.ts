import type { LocalDatabase } from '../../database/local-schema';

const METRICS = [
  { metric: 'fastestOneKmSeconds', direction: 'asc' },
  { metric: 'fastestFiveKmSeconds', direction: 'asc' },
  { metric: 'distanceM', direction: 'desc' },
] as const;

/** What users call a personal record. In code, that name belongs to the synchronized PersonalRecord. */
export interface PersonalBest {
  metric: (typeof METRICS)[number]['metric'];
  bestRunId: string;
  bestValue: number;
  /** The value of the run that is compared with the best one. Null when that run is too short for the metric. */
  comparedValue: number | null;
}

/** Lists the best run for each metric that some run has. The earlier run wins a tie. */
export async function listPersonalBests(
  database: LocalDatabase,
  comparedRunId: string,
): Promise<PersonalBest[]> {
  const summaries = database.selectFrom('runSummaries');
  const comparedRun = await summaries.selectAll().where('id', '=', comparedRunId).executeTakeFirst();
  const personalBests: PersonalBest[] = [];
  for (const { metric, direction } of METRICS) {
    const bestRun = await summaries
      .select((builder) => ['id as bestRunId', builder.ref(metric).$notNull().as('bestValue')])
      .where(metric, '>', 0)
      .orderBy(metric, direction)
      .orderBy('startedAtMs')
      .limit(1)
      .executeTakeFirst();
    if (bestRun) personalBests.push({ ...bestRun, metric, comparedValue: comparedRun?.[metric] ?? null });
  }
  return personalBests;
}
