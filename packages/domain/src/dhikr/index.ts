export * from './bundled-dhikr.ts';
export * from './collection-progress.ts';
export * from './collections.ts';
export * from './dhikr-counts.ts';
export * from './dhikr-records.ts';
export * from './dhikr-search.ts';
export * from './dhikr-targets.ts';
export type { RecitationId } from './recitations/index.ts';
export * from './tasbih-state.ts';
