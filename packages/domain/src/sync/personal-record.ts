import * as v from 'valibot';
import { createIntegerSchema, idSchema } from '../common/field-schemas.ts';

export const MAX_UPLOAD_RECORD_COUNT = 100;

export const personalRecordSchema = v.object({
  kind: v.pipe(v.string(), v.regex(/^[a-z_]{1,40}$/)),
  id: v.pipe(v.string(), v.regex(/^[\w:.-]{1,200}$/)),
  /** Increases with each edit of the record. */
  version: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  /** The local database in which this version was written. */
  replicaId: idSchema,
  /** Null marks a tombstone. */
  data: v.unknown(),
});

export interface PersonalRecord<Data = unknown> extends v.InferOutput<typeof personalRecordSchema> {
  data: Data | null;
}

export const recordUploadSchema = v.object({
  records: v.pipe(v.array(personalRecordSchema), v.maxLength(MAX_UPLOAD_RECORD_COUNT)),
});

export const recordChangesQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/), v.transform(Number)), '0'),
});

export const recordChangesSchema = v.object({
  items: v.array(personalRecordSchema),
  nextCursor: v.nullable(v.string()),
  /** The cursor from which the next synchronization continues. Unlike `nextCursor`, it is set on the last page. */
  endCursor: v.string(),
});
export type RecordChanges = v.InferOutput<typeof recordChangesSchema>;

export interface RecordVersion {
  version: number;
  replicaId: string;
  isDeleted: boolean;
}

export function getRecordVersion({ version, replicaId, data }: PersonalRecord): RecordVersion {
  return { version, replicaId, isDeleted: data === null };
}

/**
 * The conflict rule of both server and app: a tombstone is final, and otherwise the later edit wins.
 * The result does not depend on arrival order, so all replicas converge.
 */
export function shouldReplaceRecord(stored: RecordVersion | undefined, incoming: RecordVersion): boolean {
  if (!stored) return true;
  if (stored.isDeleted) return false;
  if (incoming.isDeleted) return true;
  if (incoming.version === stored.version) return incoming.replicaId > stored.replicaId;
  return incoming.version > stored.version;
}

/** Follows the clock, but always exceeds `storedVersion`, so an edit on a phone with a slow clock still wins. */
export function computeNextVersion(storedVersion: number | undefined, nowMs: number): number {
  return Math.max((storedVersion ?? 0) + 1, Math.floor(nowMs));
}
