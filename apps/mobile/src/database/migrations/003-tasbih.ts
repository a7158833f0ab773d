export const TASBIH_MIGRATION: string[] = [];
