import type { Doubt } from '../../shared/contract/balance';
import { DAY_MS } from '../dates';

// What the money rules work on. Amounts are minor units, and instants are milliseconds.

/**
 * `payment`, `refund` and `chargeback` come from Mollie, and `imported` and `return` from the payments
 * import. `reported` and `elsewhere` are changes in an export's "paid" and `paidElsewhere` figures.
 */
export type EntryKind =
  'payment' | 'refund' | 'chargeback' | 'imported' | 'return' | 'reported' | 'elsewhere';

export interface Entry {
  kind: EntryKind;
  /** Positive in the customer's favour. An entry is undone by one of the same kind and the other sign. */
  amount: number;
  /** When it happened. An imported payment has only a day, given as its midnight in UTC. */
  at: number;
  recordedAt: number;
  reference: string;
  paymentId?: number | undefined;
}

export interface LooseEntry extends Entry {
  currency: string;
}

export interface Checkout {
  paymentId: number;
  /** This bill's part of it. */
  amount: number;
  /** The customer has done their part, and the bank has yet to confirm. */
  isPending: boolean;
  /** Autopay made it, and there is no checkout to finish. */
  isDebit?: boolean | undefined;
}

/** What falls due on one day. */
export interface Part {
  dueDate: string;
  amount: number;
}

export interface LedgerBill {
  id: number;
  number: string;
  period: string;
  dueDate: string;
  issueDate?: string | undefined;
  currency: string;
  /** As printed, with any carried balance. */
  total: number;
  /** What this bill says that the earlier ones still lacked. */
  carried?: number | undefined;
  state: 'issued' | 'void' | 'draft';
  collected: boolean;
  debitReturned: boolean;
  /** All that the billing system has booked, which may or may not include payments that we know. */
  reportedPaid?: number | undefined;
  /** Paid before the bill was issued. */
  prepaid: number;
  paidElsewhere: number;
  importedAt: number;
  /** When an export last gave a figure, even an unchanged one. */
  statedAt?: number | undefined;
  /** When its amount fell below what had been paid on it. */
  loweredAt?: number | undefined;
  /** In the order of recording. */
  entries: readonly Entry[];
  checkout?: Checkout | undefined;
  /** More time that was agreed. Its parts, earliest first, replace `dueDate`. */
  agreement?: { id: number; parts: readonly Part[] } | undefined;
  /** The collections that autopay has announced and not yet made, earliest first. */
  announced?: readonly (Part & { collectOn: string })[] | undefined;
}

export interface Ledger {
  bills: readonly LedgerBill[];
  /** Payments and returns that name no bill. */
  loose: readonly LooseEntry[];
}

/** Where one bill stands, before any credit is moved. Both figures are negative when it is in credit. */
export interface Position {
  bill: LedgerBill;
  /** What it lacks if only certain money counts. Credit is used up against this. */
  most: number;
  /** What it lacks if doubtful money counts too. The customer is asked for this. */
  least: number;
  /** A carried balance that no earlier bill here accounts for, so that it is asked for with this one. */
  opening?: number;
  /** Its credit that was paid back. */
  refunded?: number;
  doubt?: Doubt | undefined;
}

/** How long a billing system may take to book a payment or a return. */
export const BOOKING_DELAY_MS = 5 * DAY_MS;
const USUAL_PAYMENT_TERM_MS = 21 * DAY_MS;

/** The new charge, without a carried balance. Nothing, if the bill is void or a draft. */
export function chargeOf({ state, total, carried = 0 }: LedgerBill): number {
  return state === 'issued' ? total - carried : 0;
}

/** When the bill was drawn up, as near as can be told. */
export function drawnAt({ issueDate, dueDate, importedAt }: LedgerBill): number {
  return Math.min(
    importedAt,
    issueDate ? Date.parse(issueDate) : Date.parse(dueDate) - USUAL_PAYMENT_TERM_MS,
  );
}

export function totalOf(entries: readonly Entry[], ...kinds: EntryKind[]): number {
  return entries.reduce((sum, { kind, amount }) => (kinds.includes(kind) ? sum + amount : sum), 0);
}

export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

export function oldestFirst(one: LedgerBill, other: LedgerBill): number {
  if (one.dueDate !== other.dueDate) return one.dueDate < other.dueDate ? -1 : 1;
  return one.period === other.period ? one.id - other.id : one.period < other.period ? -1 : 1;
}

/** An imported payment that was corrected or undone never happened: keeps only what stands of each. */
export function standingEntries<T extends Entry>(entries: readonly T[]): readonly T[] {
  const isImported = ({ kind }: Entry): boolean => kind === 'imported' || kind === 'return';
  if (!entries.some(isImported)) return entries;
  const keyOf = ({ kind, reference, at }: Entry): string => `${kind} ${at} ${reference}`;
  const sums = new Map<string, number>();
  for (const entry of entries.filter(isImported)) {
    sums.set(keyOf(entry), (sums.get(keyOf(entry)) ?? 0) + entry.amount);
  }
  return entries.flatMap((entry) => {
    if (!isImported(entry)) return entry;
    const amount = sums.get(keyOf(entry));
    sums.delete(keyOf(entry));
    return amount ? { ...entry, amount } : [];
  });
}
