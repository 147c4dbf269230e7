import { createHash } from 'node:crypto';
import { SECOND } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';

const TIMEOUT_MS = 3 * SECOND;

/** Asks the Pwned Passwords range API, which learns only the first five digits of the password's SHA-1. */
export async function isPwned(url: string, password: string): Promise<boolean> {
  const hash = createHash('sha1').update(password).digest('hex').toUpperCase();
  const response = await fetch(`${url}/range/${hash.slice(0, 5)}`, {
    // Without padding, the size of the reply would tell an onlooker the range.
    headers: { 'add-padding': 'true', 'user-agent': 'telecare' },
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const lines = await response.text();
  if (!response.ok) throw new Error(`It answered ${response.status} ${response.statusText}`);
  if (!/^[\dA-F]{35}:\d/.test(lines)) throw new Error('Its answer is no list of hashes');
  // The padding has a count of 0.
  return new RegExp(`^${hash.slice(5)}:[1-9]`, 'm').test(lines);
}

/** While the service is down, customers can still choose a password. */
export async function requireUnleakedPassword(
  context: Context,
  password: string,
  field: string,
): Promise<void> {
  const url = context.settings.PWNED_PASSWORDS_URL;
  if (!url) return;
  const leaked = await isPwned(url, password).catch((err: unknown) => {
    context.log.warn({ err }, 'a new password was not checked against PWNED_PASSWORDS_URL');
    return false;
  });
  if (!leaked) return;
  throw new Refusal('invalid', 'leaked-password', SIGN_IN_TEXTS.leakedPassword, { field });
}
