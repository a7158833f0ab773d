export const RUN_RECORD_SCHEMAS = {};
