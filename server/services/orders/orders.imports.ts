import type { ImportKind } from '../imports/kind';

export const ordersImports: ImportKind[] = [];
