export * from './account-errors.ts';
export * from './auth-schemas.ts';
export * from './user-schemas.ts';
