import type { Brand } from '../../src/shared/contract/operator';

/** The operator's name, currency and time zone, which the server wrote into the page. */
export const BRAND = JSON.parse(document.querySelector('#brand')?.textContent ?? '') as Brand;
