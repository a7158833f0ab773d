import * as v from 'valibot';
import { createIntegerSchema, createRequiredTextSchema, createTextSchema } from '../common/field-schemas.ts';
import { personalRecordSchema } from '../sync/personal-record.ts';

const MAX_TARGET_COUNT = 100_000;
const MAX_DAILY_COUNT = 10_000_000;
const MAX_DHIKR_PER_DAY = 1000;
const MAX_TEXT_LENGTH = 2000;

export const dhikrIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,40}$/));
export const targetCountSchema = createIntegerSchema(1, MAX_TARGET_COUNT);

export const customDhikrSchema = v.object({
  title: createRequiredTextSchema(80),
  arabic: createTextSchema(MAX_TEXT_LENGTH),
  transliteration: createTextSchema(MAX_TEXT_LENGTH),
  meaning: createTextSchema(MAX_TEXT_LENGTH),
  suggestedCount: targetCountSchema,
});
export type CustomDhikr = v.InferOutput<typeof customDhikrSchema>;

/** The record's id is a dhikr id or DAILY_TARGET_ID. A cleared target has a null `count`. */
const dhikrTargetSchema = v.object({ count: v.nullable(targetCountSchema) });
export type DhikrTarget = v.InferOutput<typeof dhikrTargetSchema>;

/** What one replica counted on one date. No other replica writes the record, so counts never conflict. */
const tasbihDaySchema = v.object({
  counts: v.pipe(
    v.record(dhikrIdSchema, createIntegerSchema(0, MAX_DAILY_COUNT)),
    v.maxEntries(MAX_DHIKR_PER_DAY),
  ),
  /** The daily target on that date, or 0 for none. A later target therefore does not change a past streak. */
  dailyTarget: createIntegerSchema(0, MAX_TARGET_COUNT),
});
export type TasbihDay = v.InferOutput<typeof tasbihDaySchema>;

export const tasbihDayUploadSchema = v.object({
  ...v.pick(personalRecordSchema, ['version', 'replicaId']).entries,
  ...tasbihDaySchema.entries,
});

export function getTasbihDayId(date: string, replicaId: string): string {
  return `${date}:${replicaId}`;
}

export function getTasbihDayDate(recordId: string): string {
  return recordId.slice(0, 'YYYY-MM-DD'.length);
}

export const DHIKR_RECORD_SCHEMAS = {
  custom_dhikr: customDhikrSchema,
  dhikr_target: dhikrTargetSchema,
  tasbih_day: tasbihDaySchema,
};
