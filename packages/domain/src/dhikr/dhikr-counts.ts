/** Counts by dhikr id. */
export type DhikrCounts = Record<string, number>;

/** A tap has a `delta` of 1, and an undone tap of -1. */
export interface CountChange {
  date: string;
  dhikrId: string;
  delta: number;
}

export function sumCounts(counts: DhikrCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function mergeCounts(countsOfReplicas: DhikrCounts[]): DhikrCounts {
  const mergedCounts: DhikrCounts = {};
  for (const [dhikrId, count] of countsOfReplicas.flatMap((counts) => Object.entries(counts))) {
    mergedCounts[dhikrId] = (mergedCounts[dhikrId] ?? 0) + count;
  }
  return mergedCounts;
}

/** Applies those of `changes` that belong to `date`. No count goes below 0. */
export function applyCountChanges(counts: DhikrCounts, date: string, changes: CountChange[]): DhikrCounts {
  const nextCounts = { ...counts };
  for (const { dhikrId, delta } of changes.filter((change) => change.date === date)) {
    nextCounts[dhikrId] = Math.max((nextCounts[dhikrId] ?? 0) + delta, 0);
  }
  return nextCounts;
}
