import * as v from 'valibot';

// Plain digits, or groups of three with one kind of separator: 12500, 12.500, 12,500 or 12 500.
const INTEGER_PATTERN = /^(\d+|\d{1,3}([., ])\d{3}(\2\d{3})*)$/;

/** Returns NaN for any other text, such as the fraction 12.5. */
export function parseIntegerText(text: string): number {
  return INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Applies a domain schema for a whole number to the text of a NumberField. */
export function createIntegerTextSchema(schema: v.GenericSchema<number>): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.transform(parseIntegerText), schema);
}

/** Empty text gives null. */
export function createOptionalIntegerTextSchema(
  schema: v.GenericSchema<number>,
): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform((text) => (text === '' ? null : parseIntegerText(text))),
    v.nullable(schema),
  );
}
