import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { LIMITS } from '../../../src/shared/limits';
import { LEAKED_PASSWORDS } from '../../utils/leaked-passwords';
import { IS_BUILT, packagePath } from '../../utils/package';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';

let common: Promise<Set<string>> | undefined;

/** zxcvbn's short words serve as stems. Of the far longer list from leaks, only the allowed lengths are kept. */
async function loadCommonPasswords(): Promise<Set<string>> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const file = packagePath(LEAKED_PASSWORDS[IS_BUILT ? 'built' : 'source']);
  const leaks = (await promisify(gunzip)(await readFile(file))).toString().toLowerCase();
  const allowed = leaks.match(new RegExp(`^.{${LIMITS.newPassword.min},}`, 'gm')) ?? [];
  // A match is a slice, which would keep the whole list in memory.
  return new Set([...dictionary['passwords-common'], ...structuredClone(allowed)]);
}

/** `Sunshine2027!` is as soon guessed as `sunshine`. */
function stemOf(password: string): string {
  return password.replace(/[\d\s!?.#*]{1,6}$/, '');
}

/** Refuses what a guesser tries first: a common password, the username or the operator's name, or a repeat. */
export async function requireStrongPassword(
  context: Context,
  password: string,
  { username, field }: { username: string; field: string },
): Promise<void> {
  const known = await (common ??= loadCommonPasswords());
  const names = [username, context.operator.name, ...context.operator.name.split(' ')].map((name) =>
    name.toLowerCase(),
  );
  const plain = password.toLowerCase();
  const isGuessable = (text: string): boolean => known.has(text) || names.includes(text);
  if (!isGuessable(plain) && !isGuessable(stemOf(plain)) && !/^(.{1,4})\1+$/u.test(plain)) return;
  throw new Refusal('invalid', 'weak-password', SIGN_IN_TEXTS.guessablePassword, { field });
}
