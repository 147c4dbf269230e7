export type ForumTables = object;
