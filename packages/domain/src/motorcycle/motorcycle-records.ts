import * as v from 'valibot';
import { createIntegerSchema, createRequiredTextSchema, dateSchema } from '../common/field-schemas.ts';
import { TOPIC_IDS } from './maintenance-topics.ts';

export const MAX_SERVICE_NOTE_LENGTH = 1000;

/** The id of the one `odometer_reading` record that the app writes. */
export const CURRENT_ODOMETER_ID = 'current';

export const odometerKmSchema = createIntegerSchema(0, 999_999);

export const odometerReadingSchema = v.object({ odometerKm: odometerKmSchema, date: dateSchema });
export type OdometerReading = v.InferOutput<typeof odometerReadingSchema>;

export const serviceNoteSchema = v.object({
  topicId: v.picklist(TOPIC_IDS),
  text: createRequiredTextSchema(MAX_SERVICE_NOTE_LENGTH),
  odometerKm: v.nullable(odometerKmSchema),
  date: dateSchema,
  /** A completed service restarts the topic's interval. */
  isCompletedService: v.boolean(),
});
export type ServiceNote = v.InferOutput<typeof serviceNoteSchema>;

export const MOTORCYCLE_RECORD_SCHEMAS = {
  odometer_reading: odometerReadingSchema,
  service_note: serviceNoteSchema,
};
