export * from './error-codes.ts';
export * from './page-schemas.ts';
