import type { ImportKind } from '../imports/kind';

export const placesImports: ImportKind[] = [];
