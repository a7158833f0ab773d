export * from './prayer-day.ts';
export * from './prayer-schemas.ts';
export * from './prayer-times.ts';
export * from './utc-offsets.ts';
