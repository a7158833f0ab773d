import type { RecordKind } from '../../sync/record-kind';

export const RAMADAN_RECORD_KINDS: RecordKind[] = [];
