import type { Language } from '../common/language.ts';

export const NUMBER_SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  id: { group: '.', decimal: ',' },
};

/**
 * Applies the separators of `language` to each number in `text`, which must use a decimal point and no grouping.
 * Unlike Intl.NumberFormat, it preserves incomplete input such as "1." and "1.50".
 */
export function localizeNumbers(text: string, language: Language): string {
  const { group, decimal } = NUMBER_SEPARATORS[language];
  return text.replace(
    /(\d*)(\.\d*)?/g,
    (_match, integerPart: string, fractionPart: string = '') =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, group) + fractionPart.replace('.', decimal),
  );
}
