import type { Clock } from '@campus/domain';
import type { ApiClient } from '../api/api-client';
import { DEFAULT_TIMEOUT_MS, EXTENDED_TIMEOUT_MS } from '../api/http-transport';
import { isFinalRefusal } from '../api/request-error';
import type { UserStorage } from '../runtime/user-storage';
import * as outboxRepository from './outbox-repository';

export interface SyncContext extends UserStorage {
  api: ApiClient;
  publicApi: ApiClient;
  clock: Clock;
  /** Reports that records of `kind`, or their upload states, changed. */
  notifyChange(kind: string): void;
}

/** Uploads one kind of record. */
export interface OutboxHandler {
  kind: string;
  maxBatchSize: number;
  /** Must be idempotent: after a lost response, it is called again with the same records. */
  uploadRecords(context: SyncContext, recordIds: string[], timeoutMs: number): Promise<void>;
}

/** Resolves to false when the batch must be retried later. */
async function uploadBatch(
  context: SyncContext,
  handler: OutboxHandler,
  entries: outboxRepository.OutboxEntry[],
): Promise<boolean> {
  const entryIds = entries.map((entry) => entry.id);
  const recordIds = entries.map((entry) => entry.recordId);
  const isRetry = entries.some((entry) => entry.attemptCount > 0);
  try {
    await handler.uploadRecords(context, recordIds, isRetry ? EXTENDED_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
    await outboxRepository.deleteEntries(context.database, entryIds);
    return true;
  } catch (error) {
    const errorCode = isFinalRefusal(error) ? error.code : null;
    if (errorCode && entries.length > 1) return uploadIndividually(context, handler, entries);
    await outboxRepository.recordFailedAttempt(context.database, entryIds, errorCode);
    return errorCode !== null;
  }
}

/** Isolates the records for which the server refused a batch. */
async function uploadIndividually(
  context: SyncContext,
  handler: OutboxHandler,
  entries: outboxRepository.OutboxEntry[],
): Promise<boolean> {
  for (const entry of entries) {
    if (!(await uploadBatch(context, handler, [entry]))) return false;
  }
  return true;
}

async function drainEntries(context: SyncContext, handler: OutboxHandler): Promise<boolean> {
  for (;;) {
    const entries = await outboxRepository.listPendingEntries(
      context.database,
      handler.kind,
      handler.maxBatchSize + 1,
    );
    if (entries.length === 0) return true;
    const isSettled = await uploadBatch(context, handler, entries.slice(0, handler.maxBatchSize));
    context.notifyChange(handler.kind);
    // Edits made during the last batch wait for their own scheduled run, which lets them coalesce.
    if (!isSettled || entries.length <= handler.maxBatchSize) return isSettled;
  }
}

/** Uploads pending entries in the order of `handlers`. Resolves to false when some must be retried later. */
export async function drainOutbox(context: SyncContext, handlers: OutboxHandler[]): Promise<boolean> {
  const results: boolean[] = [];
  for (const handler of handlers) results.push(await drainEntries(context, handler));
  return results.every(Boolean);
}
