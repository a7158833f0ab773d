import type { Language } from '../../common/language.ts';

/** A bundled dhikr in every language. docs/dhikr.md gives the spelling and transliteration rules. */
export interface Recitation {
  title: Record<Language, string>;
  arabic: string;
  transliteration: string;
  meaning: Record<Language, string>;
  suggestedCount: number;
  citation: string;
}
