import { MINUTE_MS } from '@campus/domain';
import { expect, test } from 'vitest';
import { createI18n, selectLanguage } from './create-i18n';
import { createFormatters } from './formatters';

const getFormatters = (language) => createFormatters(createI18n(language).t, language);

test.each([
  ['en', 'Monday, 11 January'],
  ['id', 'Senin, 11 Januari'],
])('formats a long date in %s as %s', (language, expected) => {
  expect(getFormatters(language).formatDate('2027-01-11', 'long')).toBe(expected);
});

test.each([
  ['en', '1,234.50'],
  ['id', '1.234,50'],
])('formats 1234.5 in %s as %s', (language, expected) => {
  expect(getFormatters(language).formatNumber(1234.5, 2)).toBe(expected);
});

test.each([
  [0.2, '1 min'],
  [59.5, '1 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(getFormatters('en').formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-08', 'Friday, 8 January'],
  ['2026-12-30', '30 Dec 2026'],
])('formats %s relative to 2027-01-11 as %s', (date, expected) => {
  expect(getFormatters('en').formatRelativeDate(date, '2027-01-11')).toBe(expected);
});

test.each([
  [['jv', 'id', 'en'], 'id'],
  [['in'], 'id'],
  [['fr'], 'en'],
])('selects the language for %o as %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
