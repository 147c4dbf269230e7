import { z } from 'zod';
import { WebUrl } from '../../../../src/shared/contract/common';
import { TimeZone } from '../../../../src/shared/contract/operator';
import { fold } from '../../../../src/utils/fold';
import { textLength } from '../../../../src/utils/text-length';
import { canonicalLineNumber } from '../../../utils/line-number';
import { Invalid, quote } from '../problems';
import type { Cell, CellType } from './cell-type';

const PLAIN = /^[!-~]+(?: [!-~]+)*$/;
// eslint-disable-next-line no-control-regex -- colour codes, controls and broken pairs are what it removes
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u200b\p{Cs}]/gu;
const SPREADSHEET_ERROR =
  /^#(?:N\/A|NV|(?:REF|VALUE|DIV\/0|NUM|NULL|WERT|BEZUG|ZAHL|SPILL|CALC|UNCALCULATED)!|NAME\?)$/;
const ROUNDED_BY_SPREADSHEET = /^\d[.,]\d+E\+\d+$/i;

/** Names and keywords are compared in this form, so that case, accents and punctuation do not matter. */
export function keyword(written: string): string {
  return fold(written).replace(/[^\p{L}\p{N}]/gu, '');
}

function tidy(cell: Cell, multiline: boolean): string {
  const written = String(cell);
  if (PLAIN.test(written)) return written;
  const printable = written.replace(UNPRINTABLE, '').normalize('NFC');
  return (multiline ? printable.replace(/\r\n?/g, '\n') : printable.replace(/\s+/g, ' ')).trim();
}

/** Text on one line, unless `multiline`. */
export function text(max = 200, { multiline = false } = {}): CellType<string> {
  return {
    sql: 'text',
    parse(cell) {
      const value = tidy(cell, multiline);
      if (value === '') return new Invalid('has no printable characters. Fill it in');
      if (SPREADSHEET_ERROR.test(value))
        return new Invalid('is a spreadsheet error. Mend or recalculate the formula');
      const isTooLong = value.length > max && textLength(value) > max;
      return isTooLong ? new Invalid(`is longer than ${max} characters. Shorten it`) : value;
    },
  };
}

/** A type built on another: `convert` checks or changes what `base` has read. */
export function refined<A, B>(
  base: CellType<A>,
  convert: (value: A, context: Parameters<CellType<A>['parse']>[1]) => B | Invalid,
): CellType<B> {
  return {
    ...base,
    parse(cell, context) {
      const value = base.parse(cell, context);
      return value instanceof Invalid ? value : convert(value, context);
    },
  };
}

/** Text that identifies a record. */
export function identifier(max = 200): CellType<string> {
  const base = text(max);
  return {
    ...base,
    parse(cell, context) {
      const isRounded = typeof cell === 'number' ? Math.abs(cell) >= 1e15 : ROUNDED_BY_SPREADSHEET.test(cell);
      return isRounded
        ? new Invalid('was rounded by a spreadsheet. Format the column as text and export it again')
        : base.parse(cell, context);
    },
  };
}

/** One of the keys of `spellings`, or of the other words listed for it, in any letter case. */
export function oneOf<T extends string>(spellings: Record<T, readonly string[]>): CellType<T> {
  const values = Object.keys(spellings) as T[];
  const byKeyword = new Map(
    values.flatMap((value) => [value, ...spellings[value]].map((word) => [keyword(word), value] as const)),
  );
  return {
    sql: 'text',
    parse(cell, { meanings }) {
      const word = keyword(String(cell));
      return (
        byKeyword.get(keyword(meanings?.get(word) ?? '')) ??
        byKeyword.get(word) ??
        new Invalid(
          `is not known. Write one of: ${values.join(', ')}, or pass --means ${quote(`${cell}=ONE OF THESE`)}`,
        )
      );
    },
  };
}

export const boolean: CellType<boolean> = {
  ...refined(
    oneOf({ yes: ['y', 'true', '1', 'x', 'ja', 'wahr'], no: ['n', 'false', '0', 'nein', 'falsch'] }),
    (answer) => answer === 'yes',
  ),
  sql: 'boolean',
};

function matching(schema: z.ZodType, max: number, reason: string): CellType<string> {
  return refined(text(max), (value) => (schema.safeParse(value).success ? value : new Invalid(reason)));
}

export const url = matching(WebUrl, 2000, 'is not a web address. Write it in full, from https://');
export const email = matching(
  z.email({ pattern: /^[^\s@<>,;"()]+@(?:[^\s@<>,;"().]+\.)+[^\s@<>,;"().]+$/u }),
  254,
  'is not an e-mail address. Write one address, such as name@example.com',
);
export const timeZone = matching(TimeZone, 64, 'is not a time zone. Write one such as Europe/Berlin');

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export const currency = refined(text(), (value) => {
  const code = value === '€' ? 'EUR' : keyword(value).toUpperCase();
  return CURRENCIES.has(code) ? code : new Invalid('is not a currency. Write a code such as EUR');
});

/** The number of a connection, in the form in which `connections.number` holds it. */
export const lineNumber = refined(identifier(64), (value, { operator }) => {
  const number = canonicalLineNumber(value, operator.country);
  return /[\p{L}\p{N}]/u.test(number) ? number : new Invalid('is not the number of a line. Fill it in');
});
