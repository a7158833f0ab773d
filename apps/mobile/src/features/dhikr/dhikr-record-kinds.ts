import type { RecordKind } from '../../sync/record-kind';

export const DHIKR_RECORD_KINDS: RecordKind[] = [];
