export * from './calculator-state.ts';
export { formatCalculatorValue, type CalculatorError } from './calculator-value.ts';
export { evaluateExpression } from './expression-parser.ts';
export { formatExpression } from './expression-tokens.ts';
export { localizeNumbers } from './number-separators.ts';
