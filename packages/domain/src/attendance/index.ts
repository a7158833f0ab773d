export * from './area-schemas.ts';
export * from './attendance-errors.ts';
export * from './check-in-rules.ts';
export * from './check-in-schemas.ts';
export * from './coordinate-text.ts';
export * from './decision-schemas.ts';
export * from './session-schemas.ts';
