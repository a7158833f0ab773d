export const RUNS_MIGRATION: string[] = [];
