import * as v from 'valibot';
import { computeDayDifference, listConsecutiveDates } from '../common/date-ranges.ts';
import { createIntegerSchema, dateSchema } from '../common/field-schemas.ts';
import { addDays } from '../common/time.ts';
import {
  estimateRamadanBoundary,
  LONG_MONTH_DAY_COUNT,
  MAX_HIJRI_YEAR,
  MIN_HIJRI_YEAR,
  SHORT_MONTH_DAY_COUNT,
  type RamadanBoundary,
} from './umm-al-qura.ts';

export const QURAN_JUZ_COUNT = 30;
export const JUZ_STEP = 0.25;
const MAX_SHIFT_DAY_COUNT = 2;
const SHIFT_MESSAGE = `must be within ${MAX_SHIFT_DAY_COUNT} days of the Umm al-Qura date for hijriYear`;

/** Lists the dates on which a sighting of the moon can put `boundary`. */
export function listPossibleBoundaryDates(hijriYear: number, boundary: RamadanBoundary): string[] {
  const earliestDate = addDays(estimateRamadanBoundary(hijriYear, boundary), -MAX_SHIFT_DAY_COUNT);
  return listConsecutiveDates(earliestDate, 2 * MAX_SHIFT_DAY_COUNT + 1);
}

const ramadanDateFieldsSchema = v.object({
  hijriYear: createIntegerSchema(MIN_HIJRI_YEAR, MAX_HIJRI_YEAR),
  firstDay: v.nullable(dateSchema),
  lastDay: v.nullable(dateSchema),
});
/** The first and last day of fasting, as announced or as a student observes them. Null leaves a day undecided. */
export type RamadanDates = v.InferOutput<typeof ramadanDateFieldsSchema>;

function isPossibleBoundary(dates: RamadanDates, boundary: RamadanBoundary): boolean {
  const date = dates[boundary];
  return date === null || listPossibleBoundaryDates(dates.hijriYear, boundary).includes(date);
}

function hasPossibleLength({ firstDay, lastDay }: RamadanDates): boolean {
  if (firstDay === null || lastDay === null) return true;
  return [SHORT_MONTH_DAY_COUNT, LONG_MONTH_DAY_COUNT].includes(computeDayDifference(firstDay, lastDay) + 1);
}

// abortPipeEarly keeps a hijriYear that is out of range from reaching the converter.
export const ramadanDatesSchema: v.GenericSchema<RamadanDates> = v.config(
  v.pipe(
    ramadanDateFieldsSchema,
    v.forward(
      v.check((dates) => isPossibleBoundary(dates, 'firstDay'), SHIFT_MESSAGE),
      ['firstDay'],
    ),
    v.forward(
      v.check((dates) => isPossibleBoundary(dates, 'lastDay'), SHIFT_MESSAGE),
      ['lastDay'],
    ),
    v.forward(v.check(hasPossibleLength, 'must be day 29 or 30, counted from firstDay'), ['lastDay']),
  ),
  { abortPipeEarly: true },
);

const ramadanDaySchema = v.object({
  fast: v.nullable(v.picklist(['fasted', 'missed'])),
  /** The date on which a missed fast was ticked off as made up. */
  madeUpOn: v.nullable(dateSchema),
  /** Refers to the evening of the date, which belongs to the next Hijri day. */
  hasPrayedTarawih: v.boolean(),
  juzCount: v.pipe(v.number(), v.minValue(0), v.maxValue(QURAN_JUZ_COUNT), v.multipleOf(JUZ_STEP)),
});
export type RamadanDay = v.InferOutput<typeof ramadanDaySchema>;

/** The id of a `ramadan_day` is its Gregorian date, which a later announcement cannot change. That of `ramadan_dates` is the Hijri year. */
export const RAMADAN_RECORD_SCHEMAS = { ramadan_day: ramadanDaySchema, ramadan_dates: ramadanDatesSchema };
