export type StatusTables = object;
