import { CORE_MIGRATION } from './001-core';
import { ATTENDANCE_MIGRATION } from './002-attendance';
import { TASBIH_MIGRATION } from './003-tasbih';
import { RUNS_MIGRATION } from './004-runs';

/** The SQL statements of each schema version, oldest first. Append only: `user_version` counts the applied ones. */
export const MIGRATIONS: string[][] = [
  CORE_MIGRATION,
  ATTENDANCE_MIGRATION,
  TASBIH_MIGRATION,
  RUNS_MIGRATION,
];
