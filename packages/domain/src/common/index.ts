export * from './coordinates.ts';
export * from './field-schemas.ts';
export * from './time.ts';
