export type FaqsTables = object;
