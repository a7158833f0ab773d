export * from './coordinates.ts';
export * from './date-ranges.ts';
export * from './field-schemas.ts';
export * from './language.ts';
export * from './range-schemas.ts';
export * from './time.ts';
