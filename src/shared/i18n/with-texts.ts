import { inject } from '@angular/core';
import type { CanActivateFn } from '@angular/router';
import { Translator } from './translator';

/** The features that the routes loaded so far have named. */
export const ROUTE_TEXTS = new Set<string>();

/** Holds a route back until these features' texts have loaded. */
export function withTexts(...features: string[]): CanActivateFn {
  for (const feature of features) ROUTE_TEXTS.add(feature);
  return async () => {
    const translator = inject(Translator);
    await Promise.all(features.map((feature) => translator.load(feature)));
    return true;
  };
}
