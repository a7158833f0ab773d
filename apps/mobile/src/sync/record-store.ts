import { computeNextVersion, RECORD_DATA_SCHEMAS, type Clock } from '@campus/domain';
import * as v from 'valibot';
import type { LocalDatabase } from '../database/local-schema';
import { enqueueUpload } from './outbox-repository';
import type { RecordKind } from './record-kind';
import { getVersionsById, storeRecords } from './record-repository';

interface RecordWriter {
  /** Has no effect on a deleted id. For a value that can be cleared and set again, save null inside `data`. */
  saveRecord<Data>(kind: RecordKind<Data>, id: string, data: Data): Promise<void>;
  /** Deletion is permanent on every phone. */
  deleteRecord(kind: RecordKind, id: string): Promise<void>;
}

export interface RecordStore extends RecordWriter {
  /** Runs reads and writes in one transaction, for example to increment a stored count. */
  runTransaction<Result>(
    operation: (transaction: LocalDatabase, writer: RecordWriter) => Promise<Result>,
  ): Promise<Result>;
}

interface RecordStoreOptions {
  database: LocalDatabase;
  replicaId: string;
  clock: Clock;
  /** Called after each commit, once for each kind that changed. */
  onCommit: (kind: string) => void;
}

/** Validates as the server does, so that no record is stored which the server would refuse. */
function parseRecordData<Data>(kind: RecordKind<Data>, data: Data): Data {
  const schema = RECORD_DATA_SCHEMAS.get(kind.name);
  if (!schema) throw new Error(`RECORD_DATA_SCHEMAS has no schema for kind ${kind.name}`);
  return v.parse(schema, data) as Data;
}

export function createRecordStore({ database, replicaId, clock, onCommit }: RecordStoreOptions): RecordStore {
  const runTransaction: RecordStore['runTransaction'] = async (operation) => {
    const changedKinds = new Set<string>();

    const result = await database.transaction().execute((transaction) => {
      async function writeRecord<Data>(kind: RecordKind<Data>, id: string, data: Data | null): Promise<void> {
        const stored = (await getVersionsById(transaction, kind, [id])).get(id);
        if (stored?.isDeleted) return;
        const version = computeNextVersion(stored?.version, clock.getNowMs());
        await storeRecords(transaction, kind, [{ kind: kind.name, id, version, replicaId, data }]);
        await enqueueUpload(transaction, kind.name, id);
        changedKinds.add(kind.name);
      }

      return operation(transaction, {
        saveRecord: async (kind, id, data) => writeRecord(kind, id, parseRecordData(kind, data)),
        deleteRecord: (kind, id) => writeRecord(kind, id, null),
      });
    });

    for (const kind of changedKinds) onCommit(kind);
    return result;
  };

  return {
    runTransaction,
    saveRecord: (kind, id, data) => runTransaction((_, writer) => writer.saveRecord(kind, id, data)),
    deleteRecord: (kind, id) => runTransaction((_, writer) => writer.deleteRecord(kind, id)),
  };
}
