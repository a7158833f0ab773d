import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCalculatorValue } from './calculator-value.ts';
import { evaluateExpression } from './expression-parser.ts';

function evaluateToText(expression) {
  const evaluation = evaluateExpression(expression);
  return evaluation.ok ? formatCalculatorValue(evaluation.value) : evaluation.error;
}

describe('arithmetic', () => {
  test.each([
    ['2+3*4', '14'],
    ['(2+3)*4', '20'],
    ['10-4-3', '3'],
    ['24/4/3', '2'],
    ['-2*-3', '6'],
    ['-(2+3)', '-5'],
    ['2(3+4)', '14'],
    ['2*(3+4', '14'],
    [' 1. + .5 ', '1.5'],
    ['86251.76-86250.82', '0.94'],
    ['0.1+0.2-0.3', '0'],
    ['1/3*3-1', '0'],
  ])('%s is %s', (expression, expected) => {
    expect(evaluateToText(expression)).toBe(expected);
  });
});

describe('percentages', () => {
  test.each([
    ['200+10%', '220'],
    ['200-10%', '180'],
    ['100+100+10%', '220'],
    ['100+10%+10%', '121'],
    ['900/10%', '9000'],
    ['200*10%', '20'],
    ['(5+4)%', '0.09'],
    ['200+(10%)', '200.1'],
    ['100+50%*80', '140'],
  ])('%s is %s', (expression, expected) => {
    expect(evaluateToText(expression)).toBe(expected);
  });
});

describe('display rounding', () => {
  test.each([
    ['2/3', '0.666666666667'],
    ['-1.000000000005', '-1.00000000001'],
    ['999999999999', '999999999999'],
    ['999999999999.5', '1e+12'],
    ['123456789*987654321', '1.21932631113e+17'],
    ['1/1000000', '0.000001'],
    ['1.5/10000000', '1.5e-7'],
    ['-0', '0'],
  ])('%s is %s', (expression, expected) => {
    expect(evaluateToText(expression)).toBe(expected);
  });
});

test.each(['(2+3)*4/0', '0/0', '1/(0.1+0.2-0.3)', '5/0%'])('%s is a division by zero', (expression) => {
  expect(evaluateExpression(expression)).toEqual({ ok: false, error: 'division_by_zero' });
});

test.each(['', '2+', '()', '1+2)*3', '1..2', '1 2', '2**3', 'abs(1)'])('"%s" is invalid', (expression) => {
  expect(evaluateExpression(expression)).toEqual({ ok: false, error: 'invalid_syntax' });
});

test.each(['*', '/'])('repeating %s1000 for 34 times is out of range', (operator) => {
  expect(evaluateToText(`1${`${operator}1000`.repeat(34)}`)).toBe('out_of_range');
});

test('rejects 100,000 nested parentheses without a stack overflow', () => {
  expect(evaluateToText(`${'('.repeat(100_000)}1`)).toBe('too_long');
});

test('a quotient is displayed with a relative error below 1e-11', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.integer({ min: 1 }), (dividend, divisor) => {
      const displayedValue = Number(evaluateToText(`${dividend}/${divisor}`));

      expect(Math.abs(displayedValue / (dividend / divisor) - 1)).toBeLessThan(1e-11);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
