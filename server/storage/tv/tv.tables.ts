export type TvTables = object;
