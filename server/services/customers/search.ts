import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { CustomerQuery, FoundCustomer } from '../../../src/shared/contract/customers';
import { searchWordsOf } from '../../../src/utils/search';
import {
  selectByIdentifier,
  selectByNameKeys,
  selectKnownWords,
  splitName,
  type FoundRow,
  type Identifiers,
} from '../../storage/customers/search.queries';
import { canonicalLineNumber } from '../../utils/line-number';
import { spellingsOf } from '../../utils/name-spellings';
import { normaliseUsername } from '../../utils/username';
import type { Context } from '../plumbing/context';

/** How many people are ranked by a query's further words, since the index takes only two. */
const CANDIDATES = 300;
const SPELLINGS_PER_WORD = 12;
const TITLES = new Set(['herr', 'frau', 'mr', 'mrs', 'ms', 'dr', 'prof']);

function identifiersOf(search: string, country: string): Identifiers {
  const written = search.replace(/^(tel|mailto):|^#|\p{Cf}/giu, '');
  const number = canonicalLineNumber(written, country);
  // People keep the trunk zero after the country code, and leave it off a landline.
  const forgiven = [parsePhoneNumberFromString(number)?.number, canonicalLineNumber(`0${written}`, country)];
  return {
    username: normaliseUsername(search),
    email: written.toLowerCase(),
    numbers: [number, ...forgiven.filter((each) => each !== undefined)],
    references: [written, written.toUpperCase()],
    paymentId: /^[1-9]\d{0,14}$/.test(written) ? Number(written) : null,
  };
}

/** Every pairing of a spelling of one word with a spelling of the other, in both orders. */
function prefixesOf([first = [], second]: string[][]): string[] {
  if (!second) return first;
  return first.flatMap((a) => second.flatMap((b) => [`${a} ${b}`, `${b} ${a}`]));
}

function byWordsMatched(rows: FoundRow[], words: string[]): FoundRow[] {
  const score = ({ match, postcode, city }: FoundRow): number => {
    const own = searchWordsOf([match, postcode, city].join(' '));
    return words.filter((word) => own.some((each) => each.startsWith(word))).length;
  };
  return rows
    .map((row) => ({ row, score: score(row) }))
    .sort((a, b) => b.score - a.score)
    .map(({ row }) => row);
}

/** Other spellings are tried only when nothing matches as typed. Words after the second may name a town. */
async function findByName({ db }: Context, search: string, limit: number): Promise<FoundRow[]> {
  const typed = await splitName(db, search);
  const words = typed.every((word) => TITLES.has(word)) ? typed : typed.filter((word) => !TITLES.has(word));
  // Initials go last, where the index takes a word that is cut short.
  const leading = words.toSorted((a, b) => Number(a.length < 2) - Number(b.length < 2)).slice(0, 2);
  const wanted = words.length > 2 ? CANDIDATES : limit;
  const rows = await selectByNameKeys(db, prefixesOf(leading.map((word) => [word])), 'name', wanted);
  if (rows.length > 0) return byWordsMatched(rows, words);

  const spellings: string[][] = [];
  for (const word of leading) {
    const known = await selectKnownWords(db, spellingsOf(word));
    spellings.push([...new Set([word, ...known])].slice(0, SPELLINGS_PER_WORD));
  }
  const prefixes = prefixesOf(spellings).map((prefix) => (leading.length === 1 ? `${prefix} ` : prefix));
  return byWordsMatched(await selectByNameKeys(db, prefixes, 'similar-name', wanted), words);
}

export async function searchCustomers(
  context: Context,
  { search, limit }: CustomerQuery,
): Promise<FoundCustomer[]> {
  const exact = await selectByIdentifier(context.db, identifiersOf(search, context.operator.country), limit);
  const couldBeName =
    /\p{L}/u.test(search) && !search.includes('@') && !(exact.length > 0 && /\d/.test(search));
  const rows = [...exact, ...(couldBeName ? await findByName(context, search, limit) : [])];
  return rows
    .filter((row, index) => rows.findIndex(({ username }) => username === row.username) === index)
    .slice(0, limit)
    .map((row) => ({
      ...row,
      email: row.email ?? undefined,
      postcode: row.postcode ?? undefined,
      city: row.city ?? undefined,
    }));
}
