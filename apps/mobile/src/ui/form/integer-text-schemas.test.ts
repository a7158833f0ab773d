import { expect, test } from 'vitest';
import { parseIntegerText } from './integer-text-schemas';

test.each(['12500', ' 12500 ', '12.500', '12,500', '12 500', '012500'])('parses "%s" as 12500', (text) => {
  expect(parseIntegerText(text)).toBe(12_500);
});

test.each(['12.5', '1,234.567', '-1', '1e3', ''])('returns NaN for "%s"', (text) => {
  expect(parseIntegerText(text)).toBeNaN();
});
