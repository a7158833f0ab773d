export const DHIKR_RECORD_SCHEMAS = {};
