import { expect, test } from 'vitest';
import { formatResistance, parseResistance } from './resistance-text.ts';

test.each([
  '4700',
  '4.7k',
  '4,7 k',
  '4k7',
  '4K7',
  ' 4 k 7 ',
  '4 700',
  '4700R',
  '4.7 kΩ',
  '4.7\u00A0k\u2126',
  '4,7 kilo ohm',
  '4700 Ohms',
  '.0047M',
])('parses "%s" as 4700 Ω', (text) => {
  expect(parseResistance(text, 'en')).toEqual({ ok: true, resistanceOhms: 4700 });
});

test.each([
  ['4R7', 'en', 4.7],
  ['R47', 'en', 0.47],
  ['0,470', 'en', 0.47],
  ['4.', 'en', 4],
  ['2m2', 'en', 2_200_000],
  ['470M', 'en', 470_000_000],
  ['1G', 'en', 1_000_000_000],
  ['4,700', 'en', 4700],
  ['4.700', 'id', 4700],
  ['4.7k', 'id', 4700],
  ['4k700', 'id', 4700],
  ['1.000.000', 'en', 1_000_000],
  ['1,200.5', 'id', 1200.5],
])('parses "%s" in language %s as %d Ω', (text, language, resistanceOhms) => {
  expect(parseResistance(text, language)).toEqual({ ok: true, resistanceOhms });
});

test.each([
  ['4.700', 'en', 'ambiguous_separator'],
  ['4,700', 'id', 'ambiguous_separator'],
  ['470m', 'en', 'ambiguous_prefix'],
])('rejects "%s" in language %s with %s', (text, language, error) => {
  expect(parseResistance(text, language)).toEqual({ ok: false, error });
});

test.each(['', 'k', '.', '-47', '4.7k7', '4..7', '4 7', '47x', '4kk'])(
  'rejects the format of "%s"',
  (text) => {
    expect(parseResistance(text, 'en')).toEqual({ ok: false, error: 'invalid_format' });
  },
);

test.each([
  [0.1, '0.1 Ω'],
  [999, '999 Ω'],
  [1000, '1 kΩ'],
  [2_200_000, '2.2 MΩ'],
  [999e9, '999 GΩ'],
  [3.3 * 0.95, '3.135 Ω'],
])('formats %d as %s', (resistanceOhms, expected) => {
  expect(formatResistance(resistanceOhms)).toBe(expected);
});
