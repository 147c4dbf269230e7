import type { ImportKind } from '../imports/kind';

export const faqsImports: ImportKind[] = [];
