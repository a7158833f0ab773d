import { CHECK_IN_UPLOAD_HANDLER } from '../features/attendance/check-in-upload';
import { DHIKR_RECORD_KINDS } from '../features/dhikr/dhikr-record-kinds';
import { MOTORCYCLE_RECORD_KINDS } from '../features/motorcycle/motorcycle-record-kinds';
import { RAMADAN_RECORD_KINDS } from '../features/ramadan/ramadan-record-kinds';
import { RUN_RECORD_KINDS } from '../features/runs/run-record-kinds';
import type { SyncRegistry } from '../sync/sync-engine';

export const SYNC_REGISTRY: SyncRegistry = {
  priorityHandlers: [CHECK_IN_UPLOAD_HANDLER],
  recordKinds: [
    ...DHIKR_RECORD_KINDS,
    ...RAMADAN_RECORD_KINDS,
    ...MOTORCYCLE_RECORD_KINDS,
    ...RUN_RECORD_KINDS,
  ],
};
