import { sumOf, type Charge } from '../../../src/utils/charges';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { essenceOf, wordingOf } from '../exports/line-wording';
import type { LineNames } from '../texts/bill.texts';
import type { InvoiceTerms } from './invoice-terms';
import { InvoiceFault } from './xml-tree';

/** From UNTDID 1001, as EN 16931 sorts them. */
const CREDIT_NOTES = new Set('81 83 261 262 296 308 381 396 420 458 502 503 532'.split(' '));
const INVOICES = new Set(
  `71 80 82 84 102 130 202 203 204 211 218 219 295 326 331 380 382 383 384 385 386 387 388 389 390 393 394
  395 456 457 527 553 575 623 633 751 780 817 870 875 876 877 935`.split(/\s+/),
);
const CORRECTION = '384';
const DIRECT_DEBITS = new Set(['49', '59']);
const MAX_MINOR = 1e12;

export interface InvoiceAmounts {
  lines: Charge[];
  /** With the bill's sign. */
  prepaid: number;
  collected: boolean;
  /** The bill that this one may charge a second time. */
  corrects: string | null;
}

type Minor = (written: string | undefined) => number;

function minorIn(currency: string): Minor {
  return (written = '0') => {
    const minor = parseMinor(written.replace(/^\+|\.$/g, '').replace(/^(-?)\./, '$10.'), currency);
    if (minor !== undefined && Math.abs(minor) <= MAX_MINOR) return minor;
    throw new InvoiceFault(`has "${written.slice(0, 40)}", which is no exact amount in ${currency}`);
  };
}

/** The small profiles of Factur-X have only totals, which then stand for what is missing. */
function linesOf(terms: InvoiceTerms, minor: Minor, names: LineNames): Charge[] {
  const items =
    terms.lines.length > 0
      ? terms.lines
      : [{ description: undefined, amount: terms.lineTotal ?? terms.netTotal }];
  const taxes =
    terms.taxes.length > 0
      ? terms.taxes.map(({ rate, amount }) => ({
          description: rate ? `${names.tax} ${Number(rate)} %` : names.tax,
          amount: minor(amount),
        }))
      : [
          {
            description: names.tax,
            amount: minor(terms.grossTotal) - minor(terms.netTotal ?? terms.grossTotal),
          },
        ];
  const others: Charge[] = [
    ...terms.adjustments.map(({ description, amount, isCharge }) =>
      isCharge
        ? { description: description ?? names.surcharge, amount: minor(amount), category: 'one-off' }
        : { description: description ?? names.discount, amount: -minor(amount), category: 'discount' },
    ),
    ...taxes.map((tax) => ({ ...tax, category: 'tax' })),
    { description: names.rounding, amount: minor(terms.rounding), category: 'adjustment' },
  ];
  return [
    ...items.map(({ description = names.charges, amount }) => ({ description, amount: minor(amount) })),
    ...others.filter(({ amount }) => amount !== 0),
  ];
}

/** Some systems write the old balance, and what was paid against it, as lines of the invoice. */
function markCarried(lines: Charge[]): Charge[] {
  const wordings = lines.map(({ description, amount, category }) =>
    category ? 'charge' : wordingOf(essenceOf(description), amount < 0),
  );
  const isBalance = (wording: string | undefined): boolean =>
    wording === 'carried' || wording === 'carried-credit';
  if (!wordings.some(isBalance)) return lines;
  return lines.map((line, index) =>
    isBalance(wordings[index]) || wordings[index] === 'payment' ? { ...line, carried: true } : line,
  );
}

/** 1 for an invoice, and -1 for a credit note, whose positive amounts are for the customer. */
function signOf({ typeCode = '380' }: InvoiceTerms, total: number, meaning: string | undefined): number {
  const remedy = `--means ${typeCode.slice(0, 10)}=invoice or --means ${typeCode.slice(0, 10)}=credit-note`;
  if (meaning === 'invoice' || meaning === 'credit-note') return meaning === 'invoice' ? 1 : -1;
  if (INVOICES.has(typeCode)) return 1;
  if (!CREDIT_NOTES.has(typeCode))
    throw new InvoiceFault(
      `has the type ${typeCode.slice(0, 10)}, which is neither an invoice nor a credit note. Leave it out, or pass ${remedy}`,
    );
  if (total < 0)
    throw new InvoiceFault(
      `is a credit note with a negative total, which would charge the customer. To take its signs as written or reversed, pass ${remedy}`,
    );
  return -1;
}

/** `meaning` is what staff have said of the invoice's type code. */
export function amountsOf(
  terms: InvoiceTerms,
  currency: string,
  names: LineNames,
  meaning: string | undefined,
): InvoiceAmounts {
  if (terms.payable === undefined) throw new InvoiceFault('does not say what is to be paid (BT-115)');
  const minor = minorIn(currency);
  const written = (amount: number): string => toDecimal(amount, currency);
  const payable = minor(terms.payable);
  const lines = linesOf(terms, minor, names);
  const stated =
    terms.grossTotal === undefined
      ? payable + minor(terms.prepaid)
      : minor(terms.grossTotal) + minor(terms.rounding);
  if (sumOf(lines) !== stated)
    throw new InvoiceFault(
      `has lines that add up to ${written(sumOf(lines))}, and a total of ${written(stated)}`,
    );

  const forOthers = terms.thirdParties.map(({ description = names.charges, amount }) => ({
    description,
    amount: minor(amount),
    category: 'one-off',
  }));
  if (payable === stated - minor(terms.prepaid) + sumOf(forOthers)) lines.push(...forOthers);
  const total = sumOf(lines);
  const prepaid = total - payable;
  const isPlausible =
    terms.prepaid === undefined
      ? prepaid === 0 || (prepaid / total > 0 && prepaid / total <= 1)
      : prepaid === minor(terms.prepaid);
  if (!isPlausible) {
    throw new InvoiceFault(
      `asks for ${written(payable)}, which is not its total of ${written(total)} less ${written(minor(terms.prepaid))} already paid`,
    );
  }

  const sign = signOf(terms, total, meaning);
  const mayRepeat = terms.typeCode === CORRECTION && meaning === undefined && total > 0;
  return {
    lines: markCarried(lines.map((line) => ({ ...line, amount: sign * line.amount || 0 }))),
    prepaid: sign * prepaid || 0,
    collected: terms.paymentMeans.some((code) => DIRECT_DEBITS.has(code ?? '')),
    corrects: mayRepeat ? (terms.precedingNumber ?? null) : null,
  };
}
