import { MAX_UPLOAD_RECORD_COUNT } from '@campus/domain';
import type { OutboxHandler } from './outbox';
import type { RecordKind } from './record-kind';
import { listRecordsById } from './record-repository';

export function createRecordUploadHandler(kind: RecordKind): OutboxHandler {
  return {
    kind: kind.name,
    maxBatchSize: kind.uploadRecord ? 1 : MAX_UPLOAD_RECORD_COUNT,
    async uploadRecords({ api, database }, recordIds, timeoutMs) {
      const records = await listRecordsById(database, kind, recordIds);
      const [firstRecord] = records;
      if (kind.uploadRecord && firstRecord && firstRecord.data !== null) {
        await kind.uploadRecord(api, firstRecord, timeoutMs);
      } else {
        await api.requestNoContent({ method: 'POST', path: '/sync/records', body: { records }, timeoutMs });
      }
    },
  };
}
