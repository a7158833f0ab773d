import type { Kysely } from 'kysely';
import type { AttendanceTables } from './tables/attendance-tables';
import type { CoreTables } from './tables/core-tables';
import type { RunTables } from './tables/run-tables';
import type { TasbihTables } from './tables/tasbih-tables';

export type LocalTables = CoreTables & AttendanceTables & TasbihTables & RunTables;

/** The database or a transaction. Inside a transaction, a query on the outer database deadlocks. */
export type LocalDatabase = Kysely<LocalTables>;
