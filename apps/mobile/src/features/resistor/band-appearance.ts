import {
  getBandValue,
  localizeNumbers,
  scaleToUnitPrefix,
  type BandColor,
  type BandRole,
  type Language,
} from '@campus/domain';

export const TEMPERATURE_COEFFICIENT_UNIT = 'ppm/K';

/** The same in both themes. */
export const BAND_FILLS: Record<BandColor, string> = {
  black: '#1A1A1A',
  brown: '#7B4A24',
  red: '#D32F2F',
  orange: '#F5821F',
  yellow: '#FAD52A',
  green: '#2E9A48',
  blue: '#2563D4',
  violet: '#8440C8',
  grey: '#85888C',
  white: '#FFFFFF',
  gold: '#BE9220',
  silver: '#BFC6CE',
  none: 'transparent',
};

/** Formats "4", "×10k" or "±5%". A temperature coefficient has no unit here, for lack of space. */
export function formatBandValue(role: BandRole, color: BandColor, language: Language): string {
  const value = getBandValue(role, color);
  if (role === 'tolerance') return localizeNumbers(`±${value}%`, language);
  if (role !== 'multiplier') return String(value);

  const { scaledValue, prefix } = scaleToUnitPrefix(10 ** value);
  return localizeNumbers(`×${scaledValue}${prefix}`, language);
}
