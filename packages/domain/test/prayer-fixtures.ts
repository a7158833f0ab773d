import { ZERO_ADJUSTMENTS } from '../src/prayer/prayer-schemas.ts';

export const BANDUNG = {
  lat: -6.8915,
  lng: 107.6107,
  method: 'kemenag',
  isHighland: true,
  adjustments: ZERO_ADJUSTMENTS,
};

export function createFixedUtcOffsets(hours) {
  return [{ firstDate: '2027-01-01', utcOffsetMinutes: hours * 60 }];
}

export const ZONED_BANDUNG = { ...BANDUNG, utcOffsets: createFixedUtcOffsets(7) };

/** Umm al-Qura puts Ramadan 1448 from 8 February to 8 March 2027. */
export function buildRamadanDates(dates = {}) {
  return { hijriYear: 1448, firstDay: null, lastDay: null, ...dates };
}

export function buildOverrides({ announced = {}, personal = {} } = {}) {
  return { announced: [buildRamadanDates(announced)], personal: [buildRamadanDates(personal)] };
}
