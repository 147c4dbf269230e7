import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';

let common: Promise<Set<string>> | undefined;

function commonPasswords(): Promise<Set<string>> {
  return (common ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  ));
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
  const known = await commonPasswords();
  const names = [username, context.operator.name, ...context.operator.name.split(' ')].map((name) =>
    name.toLowerCase(),
  );
  const plain = password.toLowerCase();
  const isGuessable = (text: string): boolean => known.has(text) || names.includes(text);
  if (!isGuessable(plain) && !isGuessable(stemOf(plain)) && !/^(.{1,4})\1+$/u.test(plain)) return;
  const text = {
    en: 'This password is too easy to guess. Try a few unrelated words.',
    de: 'Dieses Passwort ist zu leicht zu erraten. Nehmen Sie am besten mehrere beliebige Wörter.',
  };
  throw new Refusal('invalid', 'weak-password', text, { field });
}
