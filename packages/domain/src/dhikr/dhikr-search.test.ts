import { expect, test } from 'vitest';
import { listBundledDhikr } from './bundled-dhikr.ts';
import { searchDhikr } from './dhikr-search.ts';

const searchIds = (search, language = 'en') =>
  searchDhikr(listBundledDhikr(language), search).map(({ id }) => id);

test.each([
  ['AYAT KURSI', 'ayat-al-kursi'],
  ['hasbiyallahu', 'allah-is-enough'],
  ['subhaanalloh', 'subhanallah'],
  ["fa'fu 'anni", 'laylat-al-qadr'],
  ['ذهب الظما', 'iftar'],
  ['thirst reward', 'iftar'],
  ['2:255', 'ayat-al-kursi'],
])('the first result for "%s" is %s', (search, expectedId) => {
  expect(searchIds(search)[0]).toBe(expectedId);
});

test('searches the meaning in the user’s language', () => {
  expect(searchIds('dahaga', 'id')).toEqual(['iftar']);
});

test('lists a title match before a match in the meaning', () => {
  expect(searchIds('knowledge')).toEqual(['useful-knowledge', 'ayat-al-kursi']);
});

test('a blank search returns the whole list', () => {
  expect(searchDhikr(listBundledDhikr('en'), '  ')).toEqual(listBundledDhikr('en'));
});

test('treats a regular expression as plain text', () => {
  expect(searchIds('(a*')).toEqual([]);
});
