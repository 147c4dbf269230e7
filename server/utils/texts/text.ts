import type { Language } from '../../../src/shared/contract/common';

/** What a customer may read exists in every language, and is written only in this folder. */
export type Text = Record<Language, string>;

export type Catalogue = Record<string, Text | ((...values: never[]) => Text)>;
