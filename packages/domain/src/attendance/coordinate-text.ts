import * as v from 'valibot';
import { coordinatesSchema, type Coordinates } from '../common/coordinates.ts';

const DECIMAL_PATTERNS = [
  // A Google Maps link holds its pin in !3d…!4d… and the viewport's centre after @, so the pin is tried first.
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[@=:](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
  /^\(?([+-]?\d+\.\d+)°?\s*[,; ]\s*([+-]?\d+\.\d+)°?\)?$/,
  /^\(?([+-]?\d+,\d+)°?\s*[,; ]\s*([+-]?\d+,\d+)°?\)?$/,
];

// LU, LS, BT and BB are the Indonesian abbreviations of N, S, E and W.
const ANGLE_SOURCE = String.raw`([\d.,]+)\s*°?\s*(?:([\d.,]+)\s*['′’]\s*)?(?:([\d.,]+)\s*["″”]\s*)?`;
const LATITUDE_PATTERN = new RegExp(String.raw`^${ANGLE_SOURCE}(N|S|LU|LS)\b`, 'i');
const LONGITUDE_PATTERN = new RegExp(String.raw`[,; ]\s*${ANGLE_SOURCE}(E|W|BT|BB)$`, 'i');
const NEGATIVE_HEMISPHERES = ['S', 'LS', 'W', 'BB'];

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseHemisphereAngle(text: string, pattern: RegExp): number | null {
  const [, degrees, minutes, seconds, hemisphere] = pattern.exec(text) ?? [];
  if (!hemisphere) return null;
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return NEGATIVE_HEMISPHERES.includes(hemisphere.toUpperCase()) ? -angle : angle;
}

/** Parses "latitude, longitude" as typed, or as copied from a map app. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.trim().replaceAll('−', '-').replace(/\s+/g, ' ');
  const decimalMatch = DECIMAL_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const coordinates = decimalMatch
    ? { lat: parseDecimal(decimalMatch[1]), lng: parseDecimal(decimalMatch[2]) }
    : {
        lat: parseHemisphereAngle(normalizedText, LATITUDE_PATTERN),
        lng: parseHemisphereAngle(normalizedText, LONGITUDE_PATTERN),
      };
  return v.is(coordinatesSchema, coordinates) ? coordinates : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
