import type { Kysely } from 'kysely';
import type { AttendanceTables } from './tables/attendance-tables';
import type { CoreTables } from './tables/core-tables';

export type LocalTables = CoreTables & AttendanceTables;

/** The database or a transaction. Inside a transaction, a query on the outer database deadlocks. */
export type LocalDatabase = Kysely<LocalTables>;
