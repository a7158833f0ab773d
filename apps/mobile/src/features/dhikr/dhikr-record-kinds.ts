import type { RecordKind } from '../../sync/record-kind';
import { DHIKR_TARGET } from '../targets/target-repository';
import { TASBIH_DAY } from '../tasbih/tasbih-repository';
import { CUSTOM_DHIKR } from './dhikr-repository';

export const DHIKR_RECORD_KINDS: RecordKind[] = [CUSTOM_DHIKR, DHIKR_TARGET, TASBIH_DAY];
