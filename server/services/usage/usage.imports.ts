import type { ImportKind } from '../imports/kind';

export const usageImports: ImportKind[] = [];
