import { localizeNumbers, type Language } from '@campus/domain';

const DISPLAY_SYMBOLS: Record<string, string> = { '*': '×', '/': '÷', '-': '−', 'e+': 'E', e: 'E' };

/** Turns "1500.5*-2" into "1,500.5×−2", with the separators of `language`. */
export function localizeExpression(expression: string, language: Language): string {
  return localizeNumbers(expression, language).replace(
    /e\+|./g,
    (symbol) => DISPLAY_SYMBOLS[symbol] ?? symbol,
  );
}
