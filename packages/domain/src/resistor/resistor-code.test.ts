import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { localizeNumbers } from '../calculator/number-separators.ts';
import { getBandRoles, getBandValue, listBandColors } from './band-tables.ts';
import { formatResistance, parseResistance } from './resistance-text.ts';
import {
  changeBandCount,
  decodeResistor,
  encodeResistance,
  findNearestResistanceOhms,
} from './resistor-code.ts';

function buildResistor(colorNames) {
  const colors = colorNames.split(' ');
  const entries = getBandRoles(colors.length).map((role, index) => [role, colors[index]]);
  return {
    bandCount: colors.length,
    thirdDigit: 'white',
    temperatureCoefficient: 'brown',
    ...Object.fromEntries(entries),
  };
}

function formatColors(resistor) {
  return getBandRoles(resistor.bandCount)
    .map((role) => resistor[role])
    .join(' ');
}

test.each([
  ['yellow violet red gold', 4700, 5],
  ['orange orange gold gold', 3.3, 5],
  ['brown black silver silver', 0.1, 10],
  ['brown black red none', 1000, 20],
  ['green blue grey black red', 568, 2],
  ['white white white white brown', 999e9, 1],
])('%s is %d Ω with a tolerance of %d percent', (colors, resistanceOhms, tolerancePercent) => {
  expect(decodeResistor(buildResistor(colors))).toMatchObject({
    resistanceOhms,
    tolerancePercent,
    temperatureCoefficientPpm: null,
  });
});

test('the minimum and maximum follow from the tolerance', () => {
  expect(decodeResistor(buildResistor('yellow violet red gold'))).toMatchObject({
    minOhms: 4465,
    maxOhms: 4935,
  });
});

test.each([
  ['brown', 100],
  ['red', 50],
  ['orange', 15],
  ['yellow', 25],
])('a sixth band in %s is %d ppm/K', (color, expected) => {
  const resistor = buildResistor(`brown black black red brown ${color}`);

  expect(decodeResistor(resistor).temperatureCoefficientPpm).toBe(expected);
});

test('a 5-band resistor has eight tolerance colours', () => {
  const entries = listBandColors('tolerance', 5).map((color) => [color, getBandValue('tolerance', color)]);

  expect(entries.flat().join(' ')).toBe(
    'brown 1 red 2 green 0.5 blue 0.25 violet 0.1 grey 0.05 gold 5 silver 10',
  );
});

test('a black first band has no reading', () => {
  expect(decodeResistor(buildResistor('black violet red gold'))).toBeNull();
});

test.each([
  [4720, 4, 4700],
  [4720, 5, 4720],
  [9960, 4, 10_000],
  [0, 4, 0.1],
  [0.47, 5, 1],
  [5e12, 4, 99e9],
  [5e12, 6, 999e9],
])('the nearest value to %d Ω with %d bands is %d Ω', (resistanceOhms, bandCount, expected) => {
  expect(findNearestResistanceOhms(resistanceOhms, bandCount)).toBe(expected);
});

test.each([
  ['yellow violet red gold', 5, 'yellow violet black brown gold'],
  ['yellow violet red brown brown', 4, 'yellow violet red brown'],
  ['brown black red none', 6, 'brown black black brown gold brown'],
])('%s with %d bands becomes %s', (colors, bandCount, expected) => {
  expect(formatColors(changeBandCount(buildResistor(colors), bandCount))).toBe(expected);
});

test('bands round-trip through their displayed value', () => {
  const colorsArbitrary = fc
    .constantFrom(4, 5, 6)
    .chain((count) =>
      fc.tuple(...getBandRoles(count).map((role) => fc.constantFrom(...listBandColors(role, count)))),
    )
    .filter(([firstDigit]) => firstDigit !== 'black');
  const blackBands = { firstDigit: 'black', secondDigit: 'black', thirdDigit: 'black', multiplier: 'black' };

  fc.assert(
    fc.property(colorsArbitrary, fc.constantFrom('en', 'id'), (colors, language) => {
      const resistor = buildResistor(colors.join(' '));
      const text = localizeNumbers(formatResistance(decodeResistor(resistor).resistanceOhms), language);

      const encoded = encodeResistance(
        { ...resistor, ...blackBands },
        parseResistance(text, language).resistanceOhms,
      );

      expect(formatColors(encoded)).toBe(colors.join(' '));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
