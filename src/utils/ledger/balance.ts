import type { Doubt } from '../../shared/contract/balance';
import type { BillStatus } from '../../shared/contract/bills';
import { groupBy } from '../group-by';
import { allocateCredit, applyRefunds, type Allocation } from './allocation';
import { isCollected, paidInAppOn, positionOf } from './bill-balance';
import { applyCarriedBalance } from './carried-balance';
import {
  oldestFirst,
  standingEntries,
  sumBy,
  type Entry,
  type Ledger,
  type LedgerBill,
  type Part,
  type Position,
} from './ledger';
import { placeLoosePayments, placeReturns } from './loose-payments';
import { leftToPay, openParts } from './parts';

/** Where a bill stands in its account. */
export interface Standing {
  bill: LedgerBill;
  /** What it lacks before other bills' credit; negative when it is in credit itself. */
  balance: number;
  /** Less chargebacks, and less refunds of its credit. */
  paidInApp: number;
  /** The credit that covers it. */
  covered: number;
  /** What the customer is asked for. */
  owed: number;
  /** `owed` by its due dates: one, unless instalments were agreed. */
  parts: Part[];
  /** Of its first part. */
  dueDate: string;
  /** The part of `owed` that is overdue. What waits for its collection is not. */
  late: number;
  /** Autopay has announced all of `owed`. It is not asked for, but can still be paid by hand. */
  awaitsCollection: boolean;
  /** What the operator's debit will take, or autopay's is taking. */
  collecting: number;
  status: BillStatus;
  /** Stays true while a checkout is unfinished. */
  isOverdue: boolean;
  /** A carried balance that no earlier bill here accounts for. */
  opening: number;
  /** Why staff should look at it. */
  doubt: Doubt | undefined;
}

export interface Balance {
  currency: string;
  due: number;
  overdue: number;
  credit: number;
  collecting: number;
  /** Oldest first. */
  bills: Standing[];
  /** By payment: what was refunded beyond its bills' credit. */
  goodwill: Map<number, number>;
}

function standingOf(position: Position, allocation: Allocation, today: string): Standing {
  const { bill, least, most, opening = 0 } = position;
  const covering = allocation.covered.get(position) ?? 0;
  const absorbed = allocation.absorbed.get(position) ?? 0;
  // Absorbed credit may also be unused, and the figure a payment. Then this bill lacks that much less.
  const lacking = Math.max(0, least - covering - absorbed);
  const onItsWay = bill.checkout?.isDebit ? Math.min(lacking, bill.checkout.amount) : 0;
  const [owed, collecting] = isCollected(bill)
    ? [0, bill.dueDate < today ? 0 : lacking]
    : [lacking - onItsWay, onItsWay];
  const parts = openParts(bill, owed);
  const late = bill.checkout?.isPending
    ? 0
    : sumBy(parts, (part) => (part.dueDate < today ? leftToPay(bill, part) : 0));
  const isOverdue = late > 0;
  const isUnderWay = collecting > 0 || (owed > 0 && bill.checkout !== undefined);
  const isUnclear = !isCollected(bill) && lacking < most - covering;
  return {
    bill,
    balance: isCollected(bill) && bill.dueDate < today ? Math.min(least, covering) : least,
    paidInApp: Math.max(0, paidInAppOn(bill) - (position.refunded ?? 0)),
    covered: Math.max(0, least) - lacking,
    owed,
    parts,
    dueDate: (parts[0] ?? bill.agreement?.parts.at(-1) ?? bill).dueDate,
    late,
    awaitsCollection: owed > 0 && !bill.checkout && parts.every((part) => leftToPay(bill, part) === 0),
    collecting,
    status: isUnderWay ? 'processing' : owed === 0 ? 'paid' : isOverdue ? 'overdue' : 'unpaid',
    isOverdue,
    opening,
    doubt: position.doubt ?? (absorbed > 0 ? 'credit-applied' : isUnclear ? 'unclear-payment' : undefined),
  };
}

function balanceIn(
  currency: string,
  given: readonly LedgerBill[],
  entries: readonly Entry[],
  today: string,
): Balance {
  const inOrder = given
    .map((bill) => ({ ...bill, entries: standingEntries(bill.entries) }))
    .sort(oldestFirst);
  const placed = placeReturns(inOrder, standingEntries(entries));
  const { positions, loose } = applyCarriedBalance(
    placed.bills.map((bill) => positionOf(bill)),
    placed.loose,
  );
  const goodwill = applyRefunds(positions);
  const allocation = allocateCredit(positions, placeLoosePayments(positions, loose));
  const bills = positions.map((each) => standingOf(each, allocation, today));
  return {
    currency,
    due: sumBy(bills, ({ owed, awaitsCollection }) => (awaitsCollection ? 0 : owed)),
    overdue: sumBy(bills, ({ late }) => late),
    credit: allocation.credit,
    collecting: sumBy(
      bills,
      ({ collecting, owed, awaitsCollection }) => collecting + (awaitsCollection ? owed : 0),
    ),
    bills,
    goodwill,
  };
}

/** What an account owes in each currency. Every amount that a customer is shown or charged comes from here. */
export function balancesOf({ bills, loose }: Ledger, today: string): Balance[] {
  const billsIn = groupBy(bills, ({ currency }) => currency);
  const looseIn = groupBy(loose, ({ currency }) => currency);
  return [...new Set([...billsIn.keys(), ...looseIn.keys()])]
    .sort()
    .map((currency) => balanceIn(currency, billsIn.get(currency) ?? [], looseIn.get(currency) ?? [], today));
}

export type Reach = 'unsettled' | 'booked' | 'all';

/**
 * Settled bills change nothing, and need not be read, with two exceptions. A carried balance or a
 * payment without a bill may concern any of them, and credit may have gone into a figure or a debit.
 */
export function reachOf({ bills, loose }: Ledger): Reach {
  if (loose.length > 0 || bills.some(({ carried }) => carried !== undefined)) return 'all';
  const positions = bills.map((bill) => positionOf({ ...bill, entries: standingEntries(bill.entries) }));
  return positions.some(({ most }) => most < 0) ? 'booked' : 'unsettled';
}

/** What is owed on the bill, or its next instalment. */
export function fits({ owed, parts }: Standing, amount: number | undefined): boolean {
  return owed > 0 && (amount === owed || amount === parts[0]?.amount);
}

/** A checkout may be paid only while each of its parts still fits that bill. */
export function isPayable(balances: readonly Balance[], paymentId: number): boolean {
  const parts = balances
    .flatMap(({ bills }) => bills)
    .filter(({ bill }) => bill.checkout?.paymentId === paymentId);
  return parts.length > 0 && parts.every((each) => fits(each, each.bill.checkout?.amount));
}
