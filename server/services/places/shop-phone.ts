import { isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const MAX_DIGITS = 15;
const BETWEEN_NUMBERS = /[;,|\n]| (?:or|oder|ext\.?|x) ?|(?<=\d)[ /]+(?=\(?\+)/i;
/** "(Zentrale)", "Fax", and the second extension in "231252-01/-02". */
const LABELS = /^\p{L}[\p{L} .]*: ?| ?\([^)]*\p{L}[^)]*\)| \p{L}.*| ?\/ ?-\d.*|(?<=-\d+) ?\/ ?\d{1,3}$/gu;
const DIALLABLE = /^\(?\+?[\d ()/.-]+$/;

const digitsIn = (text: string): number => text.replace(/\D/g, '').length;

/** Numbers that only spaces or a slash keep apart: the first ends where it is valid, or where they divide evenly. */
function beforeTheNext(text: string): string | undefined {
  const words = text.split(/[ /]+/);
  const starts = words
    .map((_, index) => words.slice(0, index + 1).join(' '))
    .filter((start) => digitsIn(start) >= 7 && digitsIn(start) <= MAX_DIGITS);
  return text.startsWith('+')
    ? starts.findLast((start) => isValidPhoneNumber(start))
    : starts.findLast((start) => digitsIn(text) % digitsIn(start) === 0);
}

/** An international number is rewritten only where its digits are not those to dial, as with a "(0)". */
function withoutTrunkPrefix(written: string): string {
  const plain = (text: string): string => text.replace(/[^\d+]/g, '').replace(/^00/, '+');
  const parsed = plain(written).startsWith('+') ? parsePhoneNumberFromString(plain(written)) : undefined;
  const spellings = [' 0', ' '].map((zero) => written.replace(/ ?\(0\) ?/, zero));
  if (!parsed?.isValid()) return written.replace(/(?<=^\(?(?:\+|00)\d+\)?) ?\(0\) ?/, ' ');
  return spellings.find((text) => plain(text) === parsed.number) ?? parsed.formatInternational();
}

/** The first number in a cell, as it is written: that is how local customers know and dial it. */
export function firstPhoneNumber(cell: string): string | undefined {
  const written = cell
    .slice(0, 200)
    .normalize('NFKC')
    .replace(/^(?:tel|phone)\w*\.?:? ?/i, '')
    .replace(/[‐-―]/g, '-');
  const first = (written.split(BETWEEN_NUMBERS).find((part) => digitsIn(part) >= 3) ?? '')
    .trim()
    .replace(LABELS, '')
    .trim();
  if (!DIALLABLE.test(first)) return undefined;
  const number = withoutTrunkPrefix(first);
  return digitsIn(number) > MAX_DIGITS ? beforeTheNext(number) : number;
}
