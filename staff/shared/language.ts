import { computed, signal } from '@angular/core';
import type { Language } from '../../src/shared/contract/common';
import { localeFor } from '../../src/utils/locale';
import { BRAND } from './brand';

export type Text = Record<Language, string>;
export type Catalogue = Record<string, Text | ((...values: never[]) => Text)>;

type Spoken<C extends Catalogue> = {
  readonly [Key in keyof C]: C[Key] extends (...values: infer Values) => Text
    ? (...values: Values) => string
    : string;
};

/** Set by `PreferencesStore`. */
export const language = signal<Language>('en');
export const locale = computed(() => localeFor(language(), BRAND.country));

/** A catalogue in the chosen language. Each read follows the signal, so templates change with it. */
export function texts<C extends Catalogue>(catalogue: C): Spoken<C> {
  const spoken = {};
  for (const [key, text] of Object.entries(catalogue)) {
    const get = (): unknown =>
      typeof text === 'function' ? (...values: never[]) => text(...values)[language()] : text[language()];
    Object.defineProperty(spoken, key, { get });
  }
  return spoken as Spoken<C>;
}
