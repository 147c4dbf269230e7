import type { ImportKind } from '../imports/kind';

export const contestsImports: ImportKind[] = [];
