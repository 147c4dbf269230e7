import { selectPeopleNamed, type PersonRow } from '../../storage/people/people.queries';
import { canonicalLineNumber } from '../../utils/line-number';
import { normaliseUsername } from '../../utils/username';
import type { Context } from '../plumbing/context';

/** Each costs a password hash. An address that more people share is a placeholder, and names none of them. */
const MOST_SHARING = 5;

/** Who may be meant by a username, an e-mail address or a mobile number. */
export interface Named {
  readonly people: readonly PersonRow[];
  /** Among them, the one whose username it is. */
  readonly exact: PersonRow | undefined;
  /** What tries are counted under: each person's username, however they were named, or else what was typed. */
  readonly subjects: readonly string[];
}

export async function findNamed(context: Context, typed: string): Promise<Named> {
  const name = normaliseUsername(typed);
  const number = canonicalLineNumber(typed, context.operator.country);
  const fitting = await selectPeopleNamed(context.db, name, number, MOST_SHARING + 1);
  const exact = fitting.find(({ username }) => username === name);
  const people = fitting.length > MOST_SHARING ? fitting.filter((person) => person === exact) : fitting;
  const unknown = number.startsWith('+') ? number : name;
  return { people, exact, subjects: people.length > 0 ? people.map(({ username }) => username) : [unknown] };
}
