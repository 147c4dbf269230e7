import { inject } from '@angular/core';
import type { CanActivateFn } from '@angular/router';
import { Translator } from './translator';

/** Holds a route back until these features' texts have loaded. */
export function withTexts(...features: string[]): CanActivateFn {
  return async () => {
    const translator = inject(Translator);
    await Promise.all(features.map((feature) => translator.load(feature)));
    return true;
  };
}
