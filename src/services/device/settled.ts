import { isPhone } from '../../shared/platform';

const BROWSER_DELAY_MS = 2500;

/**
 * Call after the first paint. Resolves when code that no screen waits for may load: at once on a phone,
 * which has it on disk; in a browser at the first touch, or when the first screen has had the network.
 */
export function whenSettled(): Promise<unknown> {
  return new Promise((resolve) => {
    setTimeout(resolve, isPhone() ? 0 : BROWSER_DELAY_MS);
    for (const input of ['pointerdown', 'keydown']) addEventListener(input, resolve, { once: true });
  });
}
