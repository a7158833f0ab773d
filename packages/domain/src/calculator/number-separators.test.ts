import { expect, test } from 'vitest';
import { localizeNumbers } from './number-separators.ts';

test.each([
  ['1234567.8901', 'en', '1,234,567.8901'],
  ['1234567.8901', 'id', '1.234.567,8901'],
  ['25000+1.50*100', 'id', '25.000+1,50*100'],
  ['1000.', 'id', '1.000,'],
  ['.', 'id', ','],
  ['-1.5e+100', 'id', '-1,5e+100'],
])('"%s" in language %s is "%s"', (text, language, expected) => {
  expect(localizeNumbers(text, language)).toBe(expected);
});
