export type UsageTables = object;
