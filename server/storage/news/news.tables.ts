export type NewsTables = object;
