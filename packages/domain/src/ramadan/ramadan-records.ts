export const RAMADAN_RECORD_SCHEMAS = {};
