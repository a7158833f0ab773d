import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyCalculatorKey,
  computeLiveResult,
  INITIAL_CALCULATOR_STATE,
  insertCalculationResult,
} from './calculator-state.ts';
import { formatCalculatorValue } from './calculator-value.ts';
import { formatExpression } from './expression-tokens.ts';

const NAMED_KEYS = { '±': 'negate', '⌫': 'backspace', C: 'clear' };

function pressKeys(characters, state = INITIAL_CALCULATOR_STATE) {
  return [...characters]
    .map((character) => NAMED_KEYS[character] ?? character)
    .reduce(applyCalculatorKey, state);
}

const getDisplayText = (characters) => formatExpression(pressKeys(characters).tokens);

test.each([
  ['1+2)*3', '1+2*3'],
  ['1..2', '1.2'],
  ['*5', '5'],
  ['()', '('],
  ['5%%', '5%'],
  ['007', '7'],
])('ignores the extra key in %s', (keys, expected) => {
  expect(getDisplayText(keys)).toBe(expected);
});

test.each([
  ['.5', '0.5'],
  ['2(3+4)5', '2*(3+4)*5'],
  ['5+*', '5*'],
  ['5+-', '5-'],
  ['5*-3', '5*-3'],
  ['5*-+', '5+'],
  ['12+34⌫', '12+3'],
  ['12+3⌫⌫4', '124'],
  ['12+3C', ''],
])('the keys %s enter "%s"', (keys, expected) => {
  expect(getDisplayText(keys)).toBe(expected);
});

test.each([
  ['5±', '-5'],
  ['5±±', '5'],
  ['±5', '-5'],
  ['5*3±', '5*-3'],
  ['5*3±±', '5*3'],
  ['5-3±', '5+3'],
  ['200+10%±', '200-10%'],
  ['2*(3+(4))±', '2*-(3+(4))'],
  ['2-5=±', '3'],
])('%s negates the last operand to %s', (keys, expected) => {
  expect(getDisplayText(keys)).toBe(expected);
});

test.each([
  ['closes open parentheses', '2*(3+4=', '14'],
  ['ignores a trailing operator', '2+3*=', '5'],
  ['keeps the exact result for the next operator', '100/3=*3=', '100'],
  ['lets a digit start a new expression', '2+3=7', '7'],
  ['lets backspace restore the expression', '2+3=⌫', '2+3'],
  ['has no effect a second time', '2+3==', '5'],
])('equals %s', (_behavior, keys, expected) => {
  expect(getDisplayText(keys)).toBe(expected);
});

test('equals reports a division by zero', () => {
  expect(pressKeys('4/0=').error).toBe('division_by_zero');
});

test('an expression can be corrected after an error', () => {
  expect(getDisplayText('4/0=⌫2=')).toBe('2');
});

test('the live result ignores the incomplete end of an expression', () => {
  expect(formatCalculatorValue(computeLiveResult(pressKeys('2*(3+4-(').tokens).value)).toBe('14');
});

test.each(['', '-', '-5', '5+'])('"%s" has no live result', (keys) => {
  expect(computeLiveResult(pressKeys(keys).tokens)).toBeNull();
});

test('a reused negative result is displayed in parentheses', () => {
  const state = insertCalculationResult(pressKeys('5-'), pressKeys('1-4=').calculation);

  expect(formatExpression(state.tokens)).toBe('5-(-3)');
});

test('rejects the 16th digit of a number', () => {
  expect(pressKeys('1234567890123456')).toMatchObject({
    tokens: [{ text: '123456789012345' }],
    error: 'too_many_digits',
  });
});

test('rejects the 201st character of an expression', () => {
  const fullState = pressKeys('1+'.repeat(100));

  expect(pressKeys('1', fullState)).toEqual({ ...fullState, error: 'too_long' });
});

test('a result that is squared 45 times stays accurate to 12 digits', () => {
  let state = pressKeys('1+0.00000000000001=');

  for (let count = 0; count < 45; count++)
    state = pressKeys('=', insertCalculationResult(pressKeys('*', state), state.calculation));

  expect(Number(formatExpression(state.tokens))).toBeCloseTo(Math.exp(2 ** 45 * 1e-14), 11);
});

test('no key sequence throws or enters invalid syntax', () => {
  const keyArbitrary = fc.constantFrom(...'0123456789.+-*/%()=±⌫C');
  fc.assert(
    fc.property(fc.array(keyArbitrary, { maxLength: 100, size: 'max' }), (keys) => {
      let state = INITIAL_CALCULATOR_STATE;
      for (const key of keys) {
        state = pressKeys(key, state);

        expect(computeLiveResult(state.tokens)?.error, formatExpression(state.tokens)).not.toBe(
          'invalid_syntax',
        );
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
