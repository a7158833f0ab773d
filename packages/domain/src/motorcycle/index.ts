export * from './motorcycle-records.ts';
