export * from './accounts/index.ts';
export * from './api/index.ts';
export * from './attendance/index.ts';
export * from './common/index.ts';
export * from './motorcycle/index.ts';
export * from './sync/index.ts';
export * from './analytics/index.ts';
