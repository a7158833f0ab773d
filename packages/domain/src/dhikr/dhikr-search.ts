import type { Dhikr } from './bundled-dhikr.ts';

// Latin accents, then Arabic tatweel, vowel and pause marks, and the hamza that NFD separates from its letter.
const DIACRITIC_PATTERN = /[\u0300-\u036F]|\u0640|[\u064B-\u065F\u0670\u06D6-\u06DC]/g;
const SEPARATOR_PATTERN = /[\s.,،'‘’`ʿʾ-]/g;
const REPEATED_LETTER_PATTERN = /([a-z])\1+/g;

/** Reduces spellings such as "Subḥānallāh", "subhaan allah" and "subhanalloh" to the same text. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replaceAll('lloh', 'llah')
    .replace(REPEATED_LETTER_PATTERN, '$1');
}

/** Returns the dhikr that contain every word of `search`, with title matches first. */
export function searchDhikr(dhikrList: Dhikr[], search: string): Dhikr[] {
  const terms = search.split(/\s+/).map(normalizeSearchText);

  function containsTerms(text: string): boolean {
    const normalizedText = normalizeSearchText(text);
    return terms.every((term) => normalizedText.includes(term));
  }

  const titleMatches = dhikrList.filter(({ title }) => containsTerms(title));
  const textMatches = dhikrList
    .filter((dhikr) => !titleMatches.includes(dhikr))
    .filter(({ title, arabic, transliteration, meaning, citation }) =>
      containsTerms([title, arabic, transliteration, meaning, citation].join('|')),
    );
  return [...titleMatches, ...textMatches];
}
