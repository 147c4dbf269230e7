import { InjectionToken } from '@angular/core';
import type { Brand } from './contract/operator';

/** The operator's name, contacts and formats, which the server or `npm run native` wrote into the page. */
export const BRAND = new InjectionToken<Brand>('Brand', {
  factory: () => JSON.parse(document.getElementById('brand')?.textContent ?? '') as Brand,
});
