export * from './hijri-calendar.ts';
export * from './ramadan-log.ts';
export * from './ramadan-period.ts';
export * from './ramadan-records.ts';
export * from './umm-al-qura.ts';
export * from './worship-status.ts';
