import type * as v from 'valibot';
import { DHIKR_RECORD_SCHEMAS } from '../dhikr/dhikr-records.ts';
import { MOTORCYCLE_RECORD_SCHEMAS } from '../motorcycle/motorcycle-records.ts';
import { RAMADAN_RECORD_SCHEMAS } from '../ramadan/ramadan-records.ts';
import { RUN_RECORD_SCHEMAS } from '../runs/run-records.ts';

/** The schema of `data` for each kind of personal record. The server refuses any other kind. */
export const RECORD_DATA_SCHEMAS: ReadonlyMap<string, v.GenericSchema> = new Map(
  Object.entries<v.GenericSchema>({
    ...DHIKR_RECORD_SCHEMAS,
    ...MOTORCYCLE_RECORD_SCHEMAS,
    ...RAMADAN_RECORD_SCHEMAS,
    ...RUN_RECORD_SCHEMAS,
  }),
);
