import { currencyDecimals, parseMinor, toDecimal } from '../../../../src/utils/money';
import { Ambiguous, Invalid } from '../problems';
import type { Cell, CellType, Convention } from './cell-type';

const SIMPLE = /^-?\d+(?:\.\d{1,2})?$/;
const EXPONENT = /^(\d+)(?:[.,](\d+))?e([+-]?\d{1,2})$/i;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:[ '’]\d{3})+))(?:\.(\d+))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[ '’]\d{3})+))(?:,(\d+))?$/;
const SIDE_MARK = /^[cd]r\.? ?|\s*(?:[cd]r\.?|soll|haben|[sh])$/i;
const NOT_A_NUMBER = new Invalid('is not a number. Write digits, such as 1234.50');
const TOO_LONG = 60;

function splitSign(written: string): [sign: string, unsigned: string] {
  const text = written.normalize('NFKC').replace(/[−–]/g, '-').trim();
  const [, leading, bracketed, trailing] = /^(?:-(.+)|\((.+)\)|(.*\d) ?-)$/.exec(text) ?? [];
  const negative = leading ?? bracketed ?? trailing;
  return negative === undefined ? ['', text.replace(/^\+/, '')] : ['-', negative.trim()];
}

function readAs(pattern: RegExp, unsigned: string): string | undefined {
  const [all, whole = '', fraction] = pattern.exec(unsigned) ?? [];
  if (!all) return undefined;
  return (whole.replace(/\D/g, '') || '0') + (fraction === undefined ? '' : `.${fraction}`);
}

/** Moves the point in the text, so that no binary fraction is involved. */
function expand(whole: string, fraction: string, exponent: number): string {
  const digits = whole + fraction;
  const point = whole.length + exponent;
  if (point <= 0) return `0.${'0'.repeat(-point)}${digits}`;
  return point >= digits.length
    ? digits.padEnd(point, '0')
    : `${digits.slice(0, point)}.${digits.slice(point)}`;
}

/** A number as people write it, as a plain decimal such as `-1234.5`. */
export function readDecimal(cell: Cell, mark: Convention | undefined): string | Invalid {
  // Fifteen digits are what a spreadsheet shows of a sum such as 0.1 + 0.2.
  if (typeof cell === 'number') return readDecimal(String(Number(cell.toPrecision(15))), '.');
  if (cell.length > TOO_LONG) return NOT_A_NUMBER;
  if (SIMPLE.test(cell)) return cell;

  const [sign, unsigned] = splitSign(cell);
  const [, whole, fraction = '', exponent] = EXPONENT.exec(unsigned) ?? [];
  if (whole !== undefined) return sign + expand(whole, fraction, Number(exponent));

  const withPoint = readAs(WITH_POINT, unsigned);
  const withComma = readAs(WITH_COMMA, unsigned);
  if (withPoint === undefined || withComma === undefined || withPoint === withComma) {
    const only = withPoint ?? withComma;
    return only === undefined ? NOT_A_NUMBER : sign + only;
  }
  if (mark === undefined) {
    return new Ambiguous(
      `could be ${sign}${withPoint} or ${sign}${withComma}. Pass --decimal-mark . or --decimal-mark ,`,
    );
  }
  return sign + (mark === '.' ? withPoint : withComma);
}

const DECIMAL_MARK: CellType<unknown>['ambiguity'] = {
  flag: 'decimalMark',
  clue(text) {
    const unsigned = /\d(?:[\d.,'’ ]*\d)?/.exec(text.slice(0, TOO_LONG).normalize('NFKC'))?.[0] ?? '';
    const hasPoint = WITH_POINT.test(unsigned);
    if (hasPoint === WITH_COMMA.test(unsigned)) return undefined;
    return hasPoint ? '.' : ',';
  },
};

interface Range {
  min?: number;
  max?: number;
  /** A unit that may be written after the number, such as `MB`. */
  unit?: string;
}

export function number({ min = -1e15, max = 1e15, unit }: Range = {}): CellType<number> {
  const suffix = unit === undefined ? undefined : new RegExp(`\\s?${unit}$`, 'i');
  return {
    sql: 'double precision',
    ambiguity: DECIMAL_MARK,
    parse(cell, { convention }) {
      const decimal = readDecimal(
        suffix && typeof cell === 'string' ? cell.replace(suffix, '') : cell,
        convention,
      );
      if (decimal instanceof Invalid) return decimal;
      const value = Number(decimal);
      if (value < min) return new Invalid(`is too small. Write ${min} or more`);
      return value > max ? new Invalid(`is too large. Write ${max} or less`) : value;
    },
  };
}

export function integer({ min = -(2 ** 31), max = 2 ** 31 - 1, unit }: Range = {}): CellType<number> {
  const base = number({ min, max, unit });
  return {
    ...base,
    sql: 'bigint',
    parse(cell, context) {
      const value = base.parse(cell, context);
      return value instanceof Invalid || Number.isInteger(value)
        ? value
        : new Invalid('has decimals. Write a whole number');
    },
  };
}

const signsByCurrency = new Map<string, RegExp>();

/** Only the row's own currency is dropped: "$5" in a bill in euros is an error. */
function currencySigns(currency: string): RegExp {
  let signs = signsByCurrency.get(currency);
  if (!signs) {
    const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) => {
      const parts = new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
        currencyDisplay,
      }).formatToParts(1);
      return (parts.find(({ type }) => type === 'currency')?.value ?? currency).replace(/[$.]/g, '\\$&');
    });
    signs = new RegExp(`\\s?(?:${[currency, ...symbols].join('|')})\\s?`, 'i');
    signsByCurrency.set(currency, signs);
  }
  return signs;
}

/** Keeps the sum of a bill's lines within exact integers. */
const MAX_MINOR = 1e12;

/**
 * An exact amount in minor units. Its currency is the row's `currency` field, which must be declared
 * first, or else the operator's. A mark such as `CR` or `H` gives it `creditSign`, and `DR` or `S` the other.
 */
export function money({ negative = true, creditSign = -1 } = {}): CellType<number> {
  const currencyOf = (row: Readonly<Record<string, unknown>>, fallback: string): string =>
    typeof row['currency'] === 'string' ? row['currency'] : fallback;
  return {
    sql: 'bigint',
    readsRow: true,
    ambiguity: DECIMAL_MARK,
    parse(cell, { row, operator, convention }) {
      const currency = currencyOf(row, operator.currency);
      const isBare = typeof cell === 'number' || SIMPLE.test(cell);
      const unmarked = isBare ? cell : cell.replace(currencySigns(currency), ' ').trim();
      const side = isBare ? null : SIDE_MARK.exec(String(unmarked));
      const decimal = readDecimal(side ? String(unmarked).replace(SIDE_MARK, '') : unmarked, convention);
      if (decimal === NOT_A_NUMBER) {
        return new Invalid(
          `is not an amount in ${currency}. Write digits, such as ${toDecimal(123450, currency)}`,
        );
      }
      if (decimal instanceof Invalid) return decimal;
      if (Math.abs(Number(decimal)) * 10 ** currencyDecimals(currency) > MAX_MINOR) {
        return new Invalid('is too large for an amount. Check the column');
      }
      const written = parseMinor(decimal, currency);
      if (written === undefined) {
        return new Invalid(`is not exact in ${currency}. Round it to ${currencyDecimals(currency)} decimals`);
      }
      const isCredit = side && /^[ch]/i.test(side[0].trim());
      const minor = side ? (isCredit ? Math.abs(written) : -written) * creditSign || 0 : written;
      return minor < 0 && !negative ? new Invalid('is negative. Write 0 or more') : minor;
    },
    show: (stored, record, operator) => toDecimal(Number(stored), currencyOf(record, operator.currency)),
  };
}
