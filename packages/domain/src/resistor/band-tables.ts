export const BAND_COUNTS = [4, 5, 6] as const;
export type BandCount = (typeof BAND_COUNTS)[number];

const DIGITS = {
  black: 0,
  brown: 1,
  red: 2,
  orange: 3,
  yellow: 4,
  green: 5,
  blue: 6,
  violet: 7,
  grey: 8,
  white: 9,
};

/** `none` is the absent tolerance band of a 4-band resistor. */
export type BandColor = keyof typeof DIGITS | 'gold' | 'silver' | 'none';
export type BandRole =
  'firstDigit' | 'secondDigit' | 'thirdDigit' | 'multiplier' | 'tolerance' | 'temperatureCoefficient';

/** Has a colour for every role. Those that `bandCount` does not use are ignored. */
export interface Resistor extends Record<BandRole, BandColor> {
  bandCount: BandCount;
}

const BAND_VALUES: Record<BandRole, Partial<Record<BandColor, number>>> = {
  firstDigit: DIGITS,
  secondDigit: DIGITS,
  thirdDigit: DIGITS,
  multiplier: { ...DIGITS, gold: -1, silver: -2 },
  tolerance: {
    brown: 1,
    red: 2,
    green: 0.5,
    blue: 0.25,
    violet: 0.1,
    grey: 0.05,
    gold: 5,
    silver: 10,
    none: 20,
  },
  temperatureCoefficient: { brown: 100, red: 50, orange: 15, yellow: 25 },
};

const BAND_ROLES: Record<BandCount, BandRole[]> = {
  4: ['firstDigit', 'secondDigit', 'multiplier', 'tolerance'],
  5: ['firstDigit', 'secondDigit', 'thirdDigit', 'multiplier', 'tolerance'],
  6: ['firstDigit', 'secondDigit', 'thirdDigit', 'multiplier', 'tolerance', 'temperatureCoefficient'],
};

/** In reading order, from left to right. */
export function getBandRoles(bandCount: BandCount): BandRole[] {
  return BAND_ROLES[bandCount];
}

export function listBandColors(role: BandRole, bandCount: BandCount): BandColor[] {
  const colors = Object.keys(BAND_VALUES[role]) as BandColor[];
  return colors.filter((color) => color !== 'none' || bandCount === 4);
}

/** Returns a digit, the multiplier's power of ten, a tolerance in percent or a coefficient in ppm/K. */
export function getBandValue(role: BandRole, color: BandColor): number {
  const value = BAND_VALUES[role][color];
  if (value === undefined) throw new RangeError(`color ${color} is not valid for role ${role}`);
  return value;
}

/** The inverse of `getBandValue`. */
export function getBandColor(role: BandRole, value: number): BandColor {
  const entry = Object.entries(BAND_VALUES[role]).find(([, bandValue]) => bandValue === value);
  if (!entry) throw new RangeError(`value ${value} is not valid for role ${role}`);
  return entry[0] as BandColor;
}
