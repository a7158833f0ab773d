import { Fraction } from 'fraction.js';

export const DISPLAY_DIGIT_COUNT = 12;
const MIN_PLAIN_EXPONENT = -6;

const TEN = BigInt(10);
const MAX_MAGNITUDE = computePowerOfTen(100);
const MIN_MAGNITUDE = computePowerOfTen(-100);
const MAX_EXACT_DENOMINATOR = TEN ** BigInt(200);
const APPROXIMATION_DIGIT_COUNT = 50;

export type CalculatorError = 'division_by_zero' | 'out_of_range' | 'too_long' | 'invalid_syntax';

export class EvaluationError extends Error {
  readonly code: CalculatorError;

  constructor(code: CalculatorError) {
    super(`expression evaluation failed with ${code}`);
    this.code = code;
  }
}

function computePowerOfTen(exponent: number): Fraction {
  const power = new Fraction(TEN ** BigInt(Math.abs(exponent)));
  return exponent < 0 ? power.inverse() : power;
}

/** Rounds the magnitude of a non-zero `value` half up. `exponent` is the power of ten of the first digit. */
function computeSignificantDigits(value: Fraction, digitCount: number): { digits: string; exponent: number } {
  const magnitude = value.abs();
  const maxExponent = String(value.n).length - String(value.d).length;
  const exponent = magnitude.lt(computePowerOfTen(maxExponent)) ? maxExponent - 1 : maxExponent;
  const digits = String(magnitude.mul(computePowerOfTen(digitCount - 1 - exponent)).round().n);
  const hasCarry = digits.length > digitCount;
  return { digits: digits.slice(0, digitCount), exponent: hasCarry ? exponent + 1 : exponent };
}

/**
 * Bounds the cost of the next operation. Each squaring doubles the digits of an exact fraction, even of one
 * near 1, so a value whose denominator exceeds MAX_EXACT_DENOMINATOR is approximated.
 */
export function limitValueSize(value: Fraction): Fraction {
  if (value.equals(0)) return value;
  if (value.abs().gt(MAX_MAGNITUDE) || value.abs().lt(MIN_MAGNITUDE))
    throw new EvaluationError('out_of_range');
  if (value.d <= MAX_EXACT_DENOMINATOR) return value;

  const { digits, exponent } = computeSignificantDigits(value, APPROXIMATION_DIGIT_COUNT);
  return computePowerOfTen(exponent + 1 - digits.length).mul(value.s * BigInt(digits));
}

function insertDecimalPoint(digits: string, index: number): string {
  const fractionDigits = digits.slice(index).replace(/0+$/, '');
  return digits.slice(0, index) + (fractionDigits && `.${fractionDigits}`);
}

/** Formats 12 significant digits with a decimal point, such as "0.333333333333", "-14" or "1.5e+20". */
export function formatCalculatorValue(value: Fraction): string {
  if (value.equals(0)) return '0';
  if (value.lt(0)) return `-${formatCalculatorValue(value.neg())}`;

  const { digits, exponent } = computeSignificantDigits(value, DISPLAY_DIGIT_COUNT);
  if (exponent >= DISPLAY_DIGIT_COUNT) return `${insertDecimalPoint(digits, 1)}e+${exponent}`;
  if (exponent < MIN_PLAIN_EXPONENT) return `${insertDecimalPoint(digits, 1)}e${exponent}`;
  if (exponent < 0) return insertDecimalPoint('0'.repeat(-exponent) + digits, 1);
  return insertDecimalPoint(digits, exponent + 1);
}
