import { CHECK_IN_UPLOAD_HANDLER } from '../features/attendance/check-in-upload';
import { MOTORCYCLE_RECORD_KINDS } from '../features/motorcycle/motorcycle-record-kinds';
import type { SyncRegistry } from '../sync/sync-engine';

export const SYNC_REGISTRY: SyncRegistry = {
  priorityHandlers: [CHECK_IN_UPLOAD_HANDLER],
  recordKinds: [...MOTORCYCLE_RECORD_KINDS],
};
