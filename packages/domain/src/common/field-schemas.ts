import { DateTime } from 'luxon';
import * as v from 'valibot';

// PostgreSQL cannot store U+0000, and UTF-8 cannot encode an unpaired surrogate.
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF]*$/u;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.regex(SUPPORTED_YEAR_PATTERN, 'year must be between 1900 and 2999'),
  v.check(
    (date) => DateTime.fromISO(date, { zone: 'utc' }).isValid,
    (issue) => `must be a calendar date, received ${issue.received}`,
  ),
);

export const timeSchema = v.pipe(v.string(), v.isoTime());

export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.regex(SUPPORTED_YEAR_PATTERN, 'year must be between 1900 and 2999'),
  v.check(
    (instant) => !Number.isNaN(Date.parse(instant)),
    (issue) => `must be an ISO 8601 instant, received ${issue.received}`,
  ),
);

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength),
    v.regex(STORABLE_TEXT_PATTERN, 'must not contain U+0000 or an unpaired surrogate'),
  );
}

export function createRequiredTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty());
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}
