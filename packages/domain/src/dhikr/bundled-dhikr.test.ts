import { expect, test } from 'vitest';
import { listBundledDhikr } from './bundled-dhikr.ts';
import { COLLECTION_STEPS } from './collections.ts';

const dhikrList = listBundledDhikr('en');
const listMatchingIds = (predicate) => dhikrList.filter(predicate).map(({ id }) => id);

test('has at least 40 recitations', () => {
  expect(dhikrList.length).toBeGreaterThanOrEqual(40);
});

test('stores each Arabic text once', () => {
  expect(new Set(dhikrList.map(({ arabic }) => arabic)).size).toBe(dhikrList.length);
});

test.each(['en', 'id'])('gives each recitation a distinct title in %s', (language) => {
  expect(new Set(listBundledDhikr(language).map(({ title }) => title)).size).toBe(dhikrList.length);
});

test('every consonant has a vowel mark or sukun', () => {
  // Alef, waw and ya can be long vowels, and the article's lam can be silent.
  const unmarkedConsonantPattern = /[ءأإؤئبةتثجحخدذرزسشصضطظعغفقكمنه](?!\u0651?[\u064B-\u0650\u0652])/;

  expect(listMatchingIds(({ arabic }) => unmarkedConsonantPattern.test(arabic))).toEqual([]);
});

test('transliterations use only the letters of the scheme', () => {
  const foreignCharacterPattern = /[^abdfghijklmnqrstuwyzāīūḍḥṣṭẓʿʾ ,.-]/i;

  expect(listMatchingIds(({ transliteration }) => foreignCharacterPattern.test(transliteration))).toEqual([]);
});

test('every recitation belongs to a collection', () => {
  const collectedIds = Object.values(COLLECTION_STEPS).flatMap((steps) => steps.map((step) => step.dhikrId));

  expect(listMatchingIds(({ id }) => !collectedIds.includes(id))).toEqual([]);
});

test.each(Object.entries(COLLECTION_STEPS))('the %s collection repeats no recitation', (_, steps) => {
  expect(new Set(steps.map((step) => step.dhikrId)).size).toBe(steps.length);
});
