export * from './active-run.ts';
export * from './gpx.ts';
export * from './route-filter.ts';
export * from './route-geometry.ts';
export * from './run-records.ts';
export * from './run-segments.ts';
export * from './run-splits.ts';
export * from './run-time.ts';
