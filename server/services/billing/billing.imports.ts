import type { ImportKind } from '../imports/kind';

export const billingImports: ImportKind[] = [];
