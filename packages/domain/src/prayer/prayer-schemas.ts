import * as v from 'valibot';
import { coordinatesSchema } from '../common/coordinates.ts';
import { createIntegerSchema, dateSchema } from '../common/field-schemas.ts';
import { ramadanDatesSchema } from '../ramadan/ramadan-records.ts';

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

/** Imsak has no adjustment of its own, because it follows Fajr. */
export const ADJUSTABLE_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const PRAYER_TIME_NAMES = ['imsak', ...ADJUSTABLE_TIME_NAMES] as const;
export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];

export const PRAYER_METHODS = [
  'kemenag',
  'muslimWorldLeague',
  'singapore',
  'ummAlQura',
  'egyptian',
  'karachi',
  'dubai',
  'kuwait',
  'qatar',
  'turkey',
  'tehran',
  'northAmerica',
  'moonsightingCommittee',
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export const MAX_ADJUSTMENT_MINUTES = 30;
const adjustmentsSchema = v.object(
  v.entriesFromList(
    ADJUSTABLE_TIME_NAMES,
    createIntegerSchema(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES),
  ),
);
/** Minutes that are added to the method's times. */
export type PrayerAdjustments = v.InferOutput<typeof adjustmentsSchema>;
export const ZERO_ADJUSTMENTS: PrayerAdjustments = {
  fajr: 0,
  sunrise: 0,
  dhuhr: 0,
  asr: 0,
  maghrib: 0,
  isha: 0,
};

export const prayerLocationSchema = v.pipe(
  v.object({
    ...coordinatesSchema.entries,
    method: v.picklist(PRAYER_METHODS),
    /** Selects Kemenag's table. Other methods ignore it. */
    isHighland: v.nullable(v.boolean()),
    adjustments: adjustmentsSchema,
  }),
  v.forward(
    v.check(
      ({ method, isHighland }) => method !== 'kemenag' || isHighland !== null,
      'must be true or false when method is kemenag, received null',
    ),
    ['isHighland'],
  ),
);
export type PrayerLocation = v.InferOutput<typeof prayerLocationSchema>;

const utcOffsetPeriodSchema = v.object({ firstDate: dateSchema, utcOffsetMinutes: v.number() });
export type UtcOffsetPeriod = v.InferOutput<typeof utcOffsetPeriodSchema>;

export const prayerSettingsSchema = v.object({
  /** Null until an administrator sets it. */
  location: v.nullable(prayerLocationSchema),
  /** The campus's time zone, in date order. */
  utcOffsets: v.array(utcOffsetPeriodSchema),
  announcements: v.array(ramadanDatesSchema),
});
export type PrayerSettings = v.InferOutput<typeof prayerSettingsSchema>;
