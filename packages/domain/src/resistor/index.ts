export {
  getBandRoles,
  getBandValue,
  listBandColors,
  BAND_COUNTS,
  type BandColor,
  type BandCount,
  type BandRole,
  type Resistor,
} from './band-tables.ts';
export * from './resistance-text.ts';
export * from './resistor-code.ts';
