export * from './import-columns.ts';
export * from './import-schemas.ts';
export * from './spreadsheet-formats.ts';
