import type { OdometerReading, ServiceNote } from '@campus/domain';
import type { RecordKind } from '../../sync/record-kind';

export const ODOMETER_READING: RecordKind<OdometerReading> = { name: 'odometer_reading' };
export const SERVICE_NOTE: RecordKind<ServiceNote> = { name: 'service_note' };

export const MOTORCYCLE_RECORD_KINDS: RecordKind[] = [ODOMETER_READING, SERVICE_NOTE];
