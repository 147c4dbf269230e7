import type { ImportKind } from '../imports/kind';

export const tvImports: ImportKind[] = [];
