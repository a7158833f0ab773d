import type { RamadanDates, RamadanDay } from '@campus/domain';
import type { RecordKind } from '../../sync/record-kind';

export const RAMADAN_DAY: RecordKind<RamadanDay> = { name: 'ramadan_day' };
export const RAMADAN_DATES: RecordKind<RamadanDates> = { name: 'ramadan_dates' };

export const RAMADAN_RECORD_KINDS: RecordKind[] = [RAMADAN_DAY, RAMADAN_DATES];
