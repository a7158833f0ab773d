export * from './maintenance-topics.ts';
export * from './motorcycle-records.ts';
export * from './service-schedule.ts';
