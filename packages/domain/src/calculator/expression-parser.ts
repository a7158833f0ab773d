import { Fraction } from 'fraction.js';
import { EvaluationError, limitValueSize, type CalculatorError } from './calculator-value.ts';
import { MAX_EXPRESSION_LENGTH, tokenizeExpression, type Token } from './expression-tokens.ts';

// A recursive descent parser. Each parse function removes the tokens of one rule from the start of `queue`.
//
//   sum     = product { ("+" | "-") product }
//   product = factor { ("*" | "/") factor | factor that starts with "(" }
//   factor  = ("+" | "-") factor | primary { "%" }
//   primary = number | "(" sum [ ")" ]

export type Evaluation = { ok: true; value: Fraction } | { ok: false; error: CalculatorError };

interface Term {
  value: Fraction;
  /** True for a single factor that ends in "%". A sum applies it to its left side. */
  isPercentage: boolean;
}

/** Removes and returns the next token's text if it is one of `symbols`. */
function consumeSymbol(queue: Token[], ...symbols: string[]): string | undefined {
  return symbols.some((symbol) => symbol === queue[0]?.text) ? queue.shift()?.text : undefined;
}

function parsePrimary(queue: Token[]): Fraction {
  if (consumeSymbol(queue, '(')) {
    const value = parseSum(queue);
    consumeSymbol(queue, ')');
    return value;
  }
  const token = queue.shift();
  if (!token || token.type === 'symbol') throw new EvaluationError('invalid_syntax');
  return limitValueSize(new Fraction(token.text));
}

function parseFactor(queue: Token[]): Term {
  const sign = consumeSymbol(queue, '+', '-');
  if (sign) {
    const factor = parseFactor(queue);
    return sign === '-' ? { ...factor, value: factor.value.neg() } : factor;
  }
  let factor: Term = { value: parsePrimary(queue), isPercentage: false };
  while (consumeSymbol(queue, '%'))
    factor = { value: limitValueSize(factor.value.div(100)), isPercentage: true };
  return factor;
}

function parseProduct(queue: Token[]): Term {
  let product = parseFactor(queue);
  for (;;) {
    const operator = queue[0]?.text === '(' ? '*' : consumeSymbol(queue, '*', '/');
    if (!operator) return product;

    const operand = parseFactor(queue).value;
    if (operator === '/' && operand.equals(0)) throw new EvaluationError('division_by_zero');
    const value = operator === '/' ? product.value.div(operand) : product.value.mul(operand);
    product = { value: limitValueSize(value), isPercentage: false };
  }
}

function parseSum(queue: Token[]): Fraction {
  let sum = parseProduct(queue).value;
  for (;;) {
    const operator = consumeSymbol(queue, '+', '-');
    if (!operator) return sum;

    const term = parseProduct(queue);
    const operand = term.isPercentage ? sum.mul(term.value) : term.value;
    sum = limitValueSize(operator === '+' ? sum.add(operand) : sum.sub(operand));
  }
}

/** The caller limits the length of `tokens`, which bounds the recursion depth. */
export function evaluateTokens(tokens: Token[]): Evaluation {
  const queue = [...tokens];
  try {
    const value = parseSum(queue);
    return queue.length === 0 ? { ok: true, value } : { ok: false, error: 'invalid_syntax' };
  } catch (error) {
    if (error instanceof EvaluationError) return { ok: false, error: error.code };
    throw error;
  }
}

/** Evaluates text such as "2+3*4" with exact arithmetic. Parentheses that are still open close at the end. */
export function evaluateExpression(expression: string): Evaluation {
  if (expression.length > MAX_EXPRESSION_LENGTH) return { ok: false, error: 'too_long' };
  return evaluateTokens(tokenizeExpression(expression));
}
