export * from './personal-record.ts';
export * from './record-data-schemas.ts';
