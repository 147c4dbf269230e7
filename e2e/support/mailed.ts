import { expect } from '@playwright/test';
import type { Demo } from '../../sandbox/demo-server';

/** Waits for a mail to the address whose text matches. Notifications reach the same address at any moment. */
export async function mailed(demo: Demo, address: string, pattern: RegExp) {
  const find = () =>
    demo.sandbox.relay.received.findLast(({ to, text }) => to[0].address === address && pattern.test(text));
  await expect.poll(find, { message: `a mail to ${address} with ${pattern}` }).toBeDefined();
  return pattern.exec(find().text)[0];
}
