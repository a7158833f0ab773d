import * as adhan from 'adhan';
import type { Coordinates } from '../common/coordinates.ts';
import { MINUTE_MS } from '../common/time.ts';
import { estimateHijriDate, RAMADAN_MONTH } from '../ramadan/umm-al-qura.ts';
import {
  PRAYER_TIME_NAMES,
  ZERO_ADJUSTMENTS,
  type PrayerAdjustments,
  type PrayerMethod,
  type PrayerTimeName,
} from './prayer-schemas.ts';

const IMSAK_LEAD_MINUTES = 10;
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;
const POLAR_LATITUDE_DEGREES = 60;
const LATITUDE_STEP_DEGREES = 0.5;

export type PrayerTimes = Record<PrayerTimeName, Date>;

interface PrayerTimesInput extends Coordinates {
  /** YYYY-MM-DD. */
  date: string;
  method: PrayerMethod;
  isHighland?: boolean | null;
  adjustments?: PrayerAdjustments;
}

function createKemenagParameters({ isHighland }: PrayerTimesInput): adhan.CalculationParameters {
  const parameters = adhan.CalculationMethod.Other();
  parameters.fajrAngle = 20;
  parameters.ishaAngle = 18;
  parameters.maghribAngle = isHighland ? 2 : 1;
  parameters.rounding = adhan.Rounding.Up;
  // Maghrib gets 1 minute more than the best fit, so that it is never earlier than the official time.
  parameters.methodAdjustments = {
    fajr: 2,
    sunrise: isHighland ? -8 : -4,
    dhuhr: 3,
    asr: 2,
    maghrib: 3,
    isha: 2,
  };
  return parameters;
}

/** adhan leaves this method's later Isha in Ramadan to its caller. */
function createUmmAlQuraParameters({ date }: PrayerTimesInput): adhan.CalculationParameters {
  const parameters = adhan.CalculationMethod.UmmAlQura();
  if (estimateHijriDate(date).month === RAMADAN_MONTH)
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  return parameters;
}

const PARAMETER_FACTORIES: Record<PrayerMethod, (input: PrayerTimesInput) => adhan.CalculationParameters> = {
  kemenag: createKemenagParameters,
  muslimWorldLeague: adhan.CalculationMethod.MuslimWorldLeague,
  singapore: adhan.CalculationMethod.Singapore,
  ummAlQura: createUmmAlQuraParameters,
  egyptian: adhan.CalculationMethod.Egyptian,
  karachi: adhan.CalculationMethod.Karachi,
  dubai: adhan.CalculationMethod.Dubai,
  kuwait: adhan.CalculationMethod.Kuwait,
  qatar: adhan.CalculationMethod.Qatar,
  turkey: adhan.CalculationMethod.Turkey,
  tehran: adhan.CalculationMethod.Tehran,
  northAmerica: adhan.CalculationMethod.NorthAmerica,
  moonsightingCommittee: adhan.CalculationMethod.MoonsightingCommittee,
};

function applyAdjustments(times: adhan.PrayerTimes, adjustments: PrayerAdjustments): PrayerTimes {
  const adjustTime = (name: keyof PrayerAdjustments, extraMinutes = 0): Date =>
    new Date(times[name].getTime() + (adjustments[name] + extraMinutes) * MINUTE_MS);
  return {
    imsak: adjustTime('fajr', -IMSAK_LEAD_MINUTES),
    fajr: adjustTime('fajr'),
    sunrise: adjustTime('sunrise'),
    dhuhr: adjustTime('dhuhr'),
    asr: adjustTime('asr'),
    maghrib: adjustTime('maghrib'),
    isha: adjustTime('isha'),
  };
}

/** Also false when a time is an invalid Date. */
function isChronological(times: PrayerTimes): boolean {
  const timesMs = PRAYER_TIME_NAMES.map((name) => times[name].getTime());
  return timesMs.every((timeMs, index) => timeMs > (timesMs[index - 1] ?? -Infinity));
}

/** During a polar day or night, returns the times of the nearest latitude at which all of them occur. */
export function computePrayerTimes(input: PrayerTimesInput): PrayerTimes {
  const { date, lat, lng, method, adjustments = ZERO_ADJUSTMENTS } = input;
  const parameters = PARAMETER_FACTORIES[method](input);
  parameters.highLatitudeRule = adhan.HighLatitudeRule.TwilightAngle;
  // adhan reads the year, month and day in the system's time zone, so the Date is noon in that zone.
  const times = new adhan.PrayerTimes(
    new adhan.Coordinates(lat, lng),
    new Date(`${date}T12:00:00`),
    parameters,
  );

  // adhan's own polarCircleResolution checks only sunrise and sunset, and can put Asr after Maghrib.
  if (Math.abs(lat) > POLAR_LATITUDE_DEGREES && !isChronological(applyAdjustments(times, ZERO_ADJUSTMENTS))) {
    return computePrayerTimes({ ...input, lat: lat - Math.sign(lat) * LATITUDE_STEP_DEGREES });
  }
  return applyAdjustments(times, adjustments);
}
