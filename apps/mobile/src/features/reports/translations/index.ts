export const en = {};
export const id = {};
