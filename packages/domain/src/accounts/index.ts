export * from './account-errors.ts';
export * from './auth-schemas.ts';
export * from './email-code-schemas.ts';
export * from './profile-schemas.ts';
export * from './user-schemas.ts';
