export * from './analytics-schemas.ts';
