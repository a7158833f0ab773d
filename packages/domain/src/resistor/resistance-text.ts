import { NUMBER_SEPARATORS } from '../calculator/number-separators.ts';
import type { Language } from '../common/language.ts';

const DISPLAY_PREFIXES = [
  { prefix: 'G', factor: 1e9 },
  { prefix: 'M', factor: 1e6 },
  { prefix: 'k', factor: 1e3 },
];
// Three digits with a tolerance of 0.05% need 8, and any further digits are floating-point error.
const DISPLAY_DIGIT_COUNT = 8;

const PREFIX_EXPONENTS: Record<string, number> = {
  r: 0,
  k: 3,
  kilo: 3,
  m: 6,
  meg: 6,
  mega: 6,
  g: 9,
  giga: 9,
};
const RESISTANCE_PATTERN = /^([\d., ]*)(kilo|mega?|giga|[rkmg])? ?(\d*) ?(?:ohms?|Ω)?$/i;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// No bands express less than 100 mΩ, so below this number a lowercase "m" can only mean mega.
const MIN_MILLIOHMS = 100;

export type ParsedResistance =
  | { ok: true; resistanceOhms: number }
  | { ok: false; error: 'invalid_format' | 'ambiguous_separator' | 'ambiguous_prefix' };

/** Splits 4700 into 4.7 and "k". */
export function scaleToUnitPrefix(value: number): { scaledValue: number; prefix: string } {
  const { prefix, factor } = DISPLAY_PREFIXES.find((entry) => value >= entry.factor) ?? {
    prefix: '',
    factor: 1,
  };
  return { scaledValue: Number((value / factor).toPrecision(DISPLAY_DIGIT_COUNT)), prefix };
}

/** Formats "4.7 kΩ", with a decimal point. */
export function formatResistance(resistanceOhms: number): string {
  const { scaledValue, prefix } = scaleToUnitPrefix(resistanceOhms);
  return `${scaledValue} ${prefix}Ω`;
}

/**
 * Lists the numbers that `text` can mean, written with a decimal point. "4.700" is 4700 where the point is the
 * group separator of `language`, and otherwise either 4.7 or 4700.
 */
function listInterpretations(text: string, language: Language): string[] {
  const decimalNumbers = DECIMAL_PATTERN.test(text) ? [text.replace(',', '.')] : [];
  const [, integerPart, separator, fractionDigits = ''] = GROUPED_PATTERN.exec(text) ?? [];
  if (!integerPart) return decimalNumbers;

  const groupedNumber = `${integerPart.replace(/\D/g, '')}.${fractionDigits}`;
  return separator === NUMBER_SEPARATORS[language].group
    ? [groupedNumber]
    : [groupedNumber, ...decimalNumbers];
}

/** Parses "4700", "4.7k", "4,7 kΩ", and the RKM code "4k7", in which the prefix replaces the decimal point. */
export function parseResistance(text: string, language: Language): ParsedResistance {
  const match = RESISTANCE_PATTERN.exec(text.normalize('NFKC').replace(/\s+/g, ' ').trim());
  if (!match) return { ok: false, error: 'invalid_format' };

  const [, leadingPart = '', prefix = 'r', trailingDigits] = match;
  const numberText = leadingPart.trim() + (trailingDigits ? `.${trailingDigits}` : '');
  const isRkmCode = Boolean(trailingDigits) && DECIMAL_PATTERN.test(numberText);
  const [number, alternativeNumber] = isRkmCode ? [numberText] : listInterpretations(numberText, language);

  if (number === undefined) return { ok: false, error: 'invalid_format' };
  if (alternativeNumber !== undefined) return { ok: false, error: 'ambiguous_separator' };
  if (prefix === 'm' && Number(number) >= MIN_MILLIOHMS) return { ok: false, error: 'ambiguous_prefix' };
  return { ok: true, resistanceOhms: Number(`${number}e${PREFIX_EXPONENTS[prefix.toLowerCase()]}`) };
}
