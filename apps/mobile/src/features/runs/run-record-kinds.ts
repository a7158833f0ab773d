import { RUN_KIND, runUploadResultSchema, type Run, type RunUpload } from '@campus/domain';
import type { RecordKind } from '../../sync/record-kind';
import { updateRunSummaries } from './run-repository';

export const RUN: RecordKind<Run> = {
  name: RUN_KIND,
  async uploadRecord(api, { id, data }, timeoutMs) {
    const body: RunUpload = { ...data, id, status: 'finished' };
    await api.requestJson({ method: 'POST', path: '/runs', body, timeoutMs }, runUploadResultSchema);
  },
  updateProjection: updateRunSummaries,
};

export const RUN_RECORD_KINDS: RecordKind[] = [RUN];
