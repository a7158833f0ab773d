import { Fraction } from 'fraction.js';
import {
  countOpenParentheses,
  createResultToken,
  createSymbolToken,
  isOperandEnd,
  isOperator,
  type Token,
} from './expression-tokens.ts';

// Each edit keeps `tokens` a prefix of a valid expression, and returns them unchanged where it does not apply.

/** Appends a number or "(", with a multiplication sign if another operand precedes it. */
export function appendOperand(tokens: Token[], operand: Token): Token[] {
  return isOperandEnd(tokens.at(-1)) ? [...tokens, createSymbolToken('*'), operand] : [...tokens, operand];
}

/** `character` is a digit or the decimal point. */
export function appendToLiteral(tokens: Token[], character: string): Token[] {
  const lastToken = tokens.at(-1);
  if (lastToken?.type !== 'literal')
    return appendOperand(tokens, { type: 'literal', text: character === '.' ? '0.' : character });
  if (character === '.' && lastToken.text.includes('.')) return tokens;

  const text = (lastToken.text + character).replace(/^0(?=\d)/, '');
  return [...tokens.slice(0, -1), { type: 'literal', text }];
}

/** Replaces a trailing operator, except that "-" starts a negative number after "*", "/", "(" or at the start. */
export function appendOperator(tokens: Token[], operator: string): Token[] {
  const lastToken = tokens.at(-1);
  const isNegativeSign = operator === '-' && lastToken?.text !== '+' && lastToken?.text !== '-';
  if (isOperandEnd(lastToken) || isNegativeSign) return [...tokens, createSymbolToken(operator)];
  return isOperator(lastToken) ? appendOperator(tokens.slice(0, -1), operator) : tokens;
}

export function appendPercentSign(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  return isOperandEnd(lastToken) && lastToken?.text !== '%' ? [...tokens, createSymbolToken('%')] : tokens;
}

export function closeParenthesis(tokens: Token[]): Token[] {
  const canClose = isOperandEnd(tokens.at(-1)) && countOpenParentheses(tokens) > 0;
  return canClose ? [...tokens, createSymbolToken(')')] : tokens;
}

/** Returns the start index of the trailing number or group, or `tokens.length` if an operand is still expected. */
function findLastOperandIndex(tokens: Token[]): number {
  if (!isOperandEnd(tokens.at(-1))) return tokens.length;
  let index = tokens.length - 1;
  while (tokens[index]?.text === '%' || countOpenParentheses(tokens.slice(index)) < 0) index--;
  return index;
}

function toggleTrailingSign(tokens: Token[]): Token[] {
  if (tokens.at(-1)?.text === '-' && !isOperandEnd(tokens.at(-2))) return tokens.slice(0, -1);
  return appendOperator(tokens, tokens.at(-1)?.text === '-' ? '+' : '-');
}

/** "5*3" becomes "5*-3", and "5-3" becomes "5+3". */
export function negateLastOperand(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  if (lastToken?.type === 'result')
    return [...tokens.slice(0, -1), createResultToken(new Fraction(lastToken.text).neg())];

  const operandIndex = findLastOperandIndex(tokens);
  return [...toggleTrailingSign(tokens.slice(0, operandIndex)), ...tokens.slice(operandIndex)];
}

/** A result is deleted whole, because its displayed digits are rounded. */
export function deleteLastCharacter(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  const text = lastToken?.type === 'literal' ? lastToken.text.slice(0, -1) : '';
  return text ? [...tokens.slice(0, -1), { type: 'literal', text }] : tokens.slice(0, -1);
}

/** Removes trailing symbols that lack an operand, and closes the open parentheses. */
export function completeExpression(tokens: Token[]): Token[] {
  if (tokens.length > 0 && !isOperandEnd(tokens.at(-1))) return completeExpression(tokens.slice(0, -1));
  return [...tokens, ...Array.from({ length: countOpenParentheses(tokens) }, () => createSymbolToken(')'))];
}
