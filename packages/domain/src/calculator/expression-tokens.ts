import { Fraction } from 'fraction.js';
import { DISPLAY_DIGIT_COUNT, formatCalculatorValue } from './calculator-value.ts';

export const MAX_EXPRESSION_LENGTH = 200;

/**
 * `text` is a decimal number as typed for a `literal`, an exact fraction such as "-100/3" for the `result` of an
 * earlier calculation, and one character for a `symbol`.
 */
export interface Token {
  type: 'literal' | 'result' | 'symbol';
  text: string;
}

export function createSymbolToken(text: string): Token {
  return { type: 'symbol', text };
}

export function createResultToken(value: Fraction): Token {
  return { type: 'result', text: value.toFraction() };
}

/** An unknown character becomes a symbol, which the parser rejects. */
export function tokenizeExpression(expression: string): Token[] {
  const texts = expression.match(/\d+\.?\d*|\.\d+|\S/g) ?? [];
  return texts.map((text) => ({ type: /\d/.test(text) ? 'literal' : 'symbol', text }));
}

export function isOperator(token: Token | undefined): boolean {
  return token?.type === 'symbol' && '+-*/'.includes(token.text);
}

export function isOperandEnd(token: Token | undefined): boolean {
  return token !== undefined && (token.type !== 'symbol' || ')%'.includes(token.text));
}

export function countOpenParentheses(tokens: Token[]): number {
  const countSymbol = (symbol: string): number => tokens.filter(({ text }) => text === symbol).length;
  return countSymbol('(') - countSymbol(')');
}

/** Counts the missing closing parentheses too, so that completing an expression never makes it too long. */
export function isExpressionTooLong(tokens: Token[]): boolean {
  const lengths = tokens.map(({ type, text }) => (type === 'result' ? DISPLAY_DIGIT_COUNT : text.length));
  const missingCount = Math.max(countOpenParentheses(tokens), 0);
  return lengths.reduce((sum, length) => sum + length, missingCount) > MAX_EXPRESSION_LENGTH;
}

/** Joins `tokens` into text such as "33.3333333333*3", with each result rounded for display. */
export function formatExpression(tokens: Token[]): string {
  const texts = tokens.map(({ type, text }, index) => {
    if (type !== 'result') return text;
    const valueText = formatCalculatorValue(new Fraction(text));
    return index > 0 && valueText.startsWith('-') ? `(${valueText})` : valueText;
  });
  return texts.join('');
}
