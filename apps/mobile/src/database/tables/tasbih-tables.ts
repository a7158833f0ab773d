import type { Generated } from 'kysely';

export interface TasbihTables {
  /** Derived from the `tasbih_day` records of all replicas. */
  tasbihTotals: {
    date: string;
    total: number;
    /** 1 when `total` reached that date's target, or is positive on a date without a target. */
    isStreakDay: number;
    /** 1 for a streak day that does not follow another, so that one index lookup gives a streak's length. */
    isStreakStart: Generated<number>;
  };
}
