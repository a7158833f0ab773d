export type TasbihTables = object;
