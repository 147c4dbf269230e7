export type ContestsTables = object;
