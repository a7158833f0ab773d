import { sumCounts, type DhikrCounts } from './dhikr-counts.ts';

export const DAILY_TARGET_ID = 'daily-total';

export interface DhikrTargets {
  /** 0 means no target. */
  dailyTotal: number;
  perDhikr: DhikrCounts;
}

/** Rounds down, so that 100 means that `targetCount` is reached. */
export function computeTargetPercent(count: number, targetCount: number): number {
  return Math.min(Math.floor((count * 100) / targetCount), 100);
}

/** Returns the id of the target that a tap on `dhikrId` reached, given the day's counts after that tap. */
export function findReachedTargetId(
  targets: DhikrTargets,
  counts: DhikrCounts,
  dhikrId: string,
): string | null {
  if (sumCounts(counts) === targets.dailyTotal) return DAILY_TARGET_ID;
  return counts[dhikrId] === targets.perDhikr[dhikrId] ? dhikrId : null;
}
