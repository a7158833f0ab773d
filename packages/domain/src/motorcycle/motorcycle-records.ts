import * as v from 'valibot';
import { createIntegerSchema, dateSchema } from '../common/field-schemas.ts';

export const odometerKmSchema = createIntegerSchema(0, 999_999);

export const odometerReadingSchema = v.object({ odometerKm: odometerKmSchema, date: dateSchema });
export type OdometerReading = v.InferOutput<typeof odometerReadingSchema>;

export const MOTORCYCLE_RECORD_SCHEMAS = { odometer_reading: odometerReadingSchema };
