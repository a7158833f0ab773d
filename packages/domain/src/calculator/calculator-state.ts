import type { CalculatorError } from './calculator-value.ts';
import {
  appendOperand,
  appendOperator,
  appendPercentSign,
  appendToLiteral,
  closeParenthesis,
  completeExpression,
  deleteLastCharacter,
  negateLastOperand,
} from './expression-editing.ts';
import { evaluateTokens, type Evaluation } from './expression-parser.ts';
import {
  createResultToken,
  createSymbolToken,
  isExpressionTooLong,
  type Token,
} from './expression-tokens.ts';

export const MAX_LITERAL_DIGIT_COUNT = 15;

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
type SymbolKey = '.' | '+' | '-' | '*' | '/' | '%' | '(' | ')';
export type CalculatorKey = DigitKey | SymbolKey | '=' | 'negate' | 'backspace' | 'clear';

/** Serializable as JSON. */
export interface Calculation {
  expression: Token[];
  result: Token;
}

export interface CalculatorState {
  tokens: Token[];
  /** The calculation that "=" completed, until the next edit. `tokens` then holds only its result. */
  calculation: Calculation | null;
  /** Why the last input was rejected. */
  error: CalculatorError | 'too_many_digits' | null;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = { tokens: [], calculation: null, error: null };

/** After "=", an operator continues from the result, but an operand starts a new expression. */
function getTokensBeforeOperand({ tokens, calculation }: CalculatorState): Token[] {
  return calculation ? [] : tokens;
}

function editTokens(state: CalculatorState, key: Exclude<CalculatorKey, '='>): Token[] {
  switch (key) {
    case 'clear':
      return [];
    case 'backspace':
      return state.calculation?.expression ?? deleteLastCharacter(state.tokens);
    case 'negate':
      return negateLastOperand(state.tokens);
    case '%':
      return appendPercentSign(state.tokens);
    case '+':
    case '-':
    case '*':
    case '/':
      return appendOperator(state.tokens, key);
    case ')':
      return closeParenthesis(state.tokens);
    case '(':
      return appendOperand(getTokensBeforeOperand(state), createSymbolToken(key));
    default:
      return appendToLiteral(getTokensBeforeOperand(state), key);
  }
}

function hasTooManyDigits({ type, text }: Token): boolean {
  return type === 'literal' && text.replace('.', '').length > MAX_LITERAL_DIGIT_COUNT;
}

function replaceTokens(state: CalculatorState, tokens: Token[]): CalculatorState {
  if (tokens === state.tokens) return state;
  if (tokens.some(hasTooManyDigits)) return { ...state, error: 'too_many_digits' };
  if (isExpressionTooLong(tokens)) return { ...state, error: 'too_long' };
  return { tokens, calculation: null, error: null };
}

/** Evaluates an expression that may be incomplete. Returns null while it has at most one number and no "%". */
export function computeLiveResult(tokens: Token[]): Evaluation | null {
  const hasOperation = tokens.filter(({ type, text }) => type !== 'symbol' || text === '%').length > 1;
  return hasOperation ? evaluateTokens(completeExpression(tokens)) : null;
}

function completeCalculation(state: CalculatorState): CalculatorState {
  const evaluation = computeLiveResult(state.tokens);
  if (!evaluation) return state;
  if (!evaluation.ok) return { ...state, error: evaluation.error };

  const result = createResultToken(evaluation.value);
  return {
    tokens: [result],
    calculation: { expression: completeExpression(state.tokens), result },
    error: null,
  };
}

export function applyCalculatorKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  return key === '=' ? completeCalculation(state) : replaceTokens(state, editTokens(state, key));
}

/** Enters the exact result of an earlier calculation as the next operand. */
export function insertCalculationResult(state: CalculatorState, { result }: Calculation): CalculatorState {
  return replaceTokens(state, appendOperand(getTokensBeforeOperand(state), result));
}
