import type { OdometerReading } from '@campus/domain';
import type { RecordKind } from '../../sync/record-kind';

export const ODOMETER_READING: RecordKind<OdometerReading> = { name: 'odometer_reading' };

export const MOTORCYCLE_RECORD_KINDS: RecordKind[] = [ODOMETER_READING];
