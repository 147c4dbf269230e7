import { isValidPhoneNumber } from 'libphonenumber-js/max';

const MAX_DIGITS = 15;
const BETWEEN_NUMBERS = /[;,|\n]| (?:or|oder|ext\.?|x) ?|(?<=\d)[ /]+(?=\(?\+)/i;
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

/** The first number in a cell, as it is written: that is how local customers know and dial it. */
export function firstPhoneNumber(cell: string): string | undefined {
  const written = cell
    .slice(0, 200)
    .normalize('NFKC')
    .replace(/^(?:tel|phone)\w*\.?:? ?/i, '')
    .replace(/[‐-―]/g, '-');
  const first = (written.split(BETWEEN_NUMBERS).find((part) => digitsIn(part) >= 3) ?? '')
    .replace(/(?<=^\+\d+) ?\(0\) ?/, ' ')
    .trim();
  if (!DIALLABLE.test(first)) return undefined;
  return digitsIn(first) > MAX_DIGITS ? beforeTheNext(first) : first;
}
