import { SECOND_MS } from '@campus/domain';
import { drainOutbox, type OutboxHandler, type SyncContext } from './outbox';
import { downloadRecords } from './record-download';
import type { RecordKind } from './record-kind';
import { createRecordUploadHandler } from './record-upload';
import { createRetryingTask } from './retrying-task';

const UPLOAD_COALESCING_MS = 3 * SECOND_MS;

export interface SyncEngine {
  /** Resolves after one attempt at every pending entry. Failed entries are retried in the background. */
  uploadNow(): Promise<void>;
  /** Uploads after a short delay, so that a burst of edits takes one request. */
  scheduleUpload(): void;
  /** Uploads, then downloads. */
  synchronize(): Promise<void>;
  stop(): void;
}

export interface SyncRegistry {
  /** Uploaded before personal records. */
  priorityHandlers: OutboxHandler[];
  recordKinds: RecordKind[];
}

export function createSyncEngine(
  context: SyncContext,
  { priorityHandlers, recordKinds }: SyncRegistry,
): SyncEngine {
  const handlers = [...priorityHandlers, ...recordKinds.map(createRecordUploadHandler)];
  const uploadTask = createRetryingTask(() => drainOutbox(context, handlers));
  const downloadTask = createRetryingTask(async () => {
    await downloadRecords(context, recordKinds);
    return true;
  });

  return {
    uploadNow: () => uploadTask.runNow(),
    scheduleUpload: () => uploadTask.scheduleRun(UPLOAD_COALESCING_MS),
    async synchronize() {
      await uploadTask.runNow();
      await downloadTask.runNow();
    },
    stop() {
      uploadTask.stop();
      downloadTask.stop();
    },
  };
}
