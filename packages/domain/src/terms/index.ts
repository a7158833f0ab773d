export * from './attendance-outcomes.ts';
export * from './course-schemas.ts';
export * from './excuse-schemas.ts';
export * from './outcome-schemas.ts';
export * from './roster-schemas.ts';
export * from './schedule-schemas.ts';
export * from './term-schemas.ts';
