import type { RecordKind } from '../../sync/record-kind';

export const RUN_RECORD_KINDS: RecordKind[] = [];
