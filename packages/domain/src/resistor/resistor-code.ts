import { getBandColor, getBandValue, type BandCount, type BandRole, type Resistor } from './band-tables.ts';

const TWO_DIGIT_CODE = { digitCount: 2, minOhms: 0.1, maxOhms: 99e9 };
const THREE_DIGIT_CODE = { digitCount: 3, minOhms: 1, maxOhms: 999e9 };
const CODES = { 4: TWO_DIGIT_CODE, 5: THREE_DIGIT_CODE, 6: THREE_DIGIT_CODE };

export interface ResistorReading {
  resistanceOhms: number;
  minOhms: number;
  maxOhms: number;
  tolerancePercent: number;
  /** Null unless the resistor has 6 bands. */
  temperatureCoefficientPpm: number | null;
}

/** Returns null when the first band is black, which the colour code does not allow. */
export function decodeResistor(resistor: Resistor): ResistorReading | null {
  if (resistor.firstDigit === 'black') return null;

  const getValue = (role: BandRole): number => getBandValue(role, resistor[role]);
  const digits = [getValue('firstDigit'), getValue('secondDigit'), getValue('thirdDigit')];
  const significand = digits.slice(0, CODES[resistor.bandCount].digitCount).join('');
  // Parsing "33e-1" gives 3.3, whereas 33 * 0.1 is 3.3000000000000003.
  const resistanceOhms = Number(`${significand}e${getValue('multiplier')}`);
  const tolerancePercent = getValue('tolerance');
  return {
    resistanceOhms,
    minOhms: (resistanceOhms * (100 - tolerancePercent)) / 100,
    maxOhms: (resistanceOhms * (100 + tolerancePercent)) / 100,
    tolerancePercent,
    temperatureCoefficientPpm: resistor.bandCount === 6 ? getValue('temperatureCoefficient') : null,
  };
}

/** Returns the resistance nearest to `resistanceOhms` that `bandCount` bands can express. */
export function findNearestResistanceOhms(resistanceOhms: number, bandCount: BandCount): number {
  const { digitCount, minOhms, maxOhms } = CODES[bandCount];
  return Number(Math.min(Math.max(resistanceOhms, minOhms), maxOhms).toPrecision(digitCount));
}

/** Sets the digit and multiplier bands of `resistor` to the expressible value nearest to `resistanceOhms`. */
export function encodeResistance(resistor: Resistor, resistanceOhms: number): Resistor {
  const nearestOhms = findNearestResistanceOhms(resistanceOhms, resistor.bandCount);
  const [significand = '', exponent] = nearestOhms.toExponential(2).replace('.', '').split('e');
  return {
    ...resistor,
    firstDigit: getBandColor('firstDigit', Number(significand[0])),
    secondDigit: getBandColor('secondDigit', Number(significand[1])),
    thirdDigit: getBandColor('thirdDigit', Number(significand[2])),
    multiplier: getBandColor('multiplier', Number(exponent) + 1 - CODES[resistor.bandCount].digitCount),
  };
}

/** Keeps the resistance as nearly as `bandCount` allows. An absent tolerance band becomes gold where one is required. */
export function changeBandCount(resistor: Resistor, bandCount: BandCount): Resistor {
  const tolerance = resistor.tolerance === 'none' && bandCount !== 4 ? 'gold' : resistor.tolerance;
  const changedResistor = { ...resistor, bandCount, tolerance };
  const reading = decodeResistor(resistor);
  return reading ? encodeResistance(changedResistor, reading.resistanceOhms) : changedResistor;
}
