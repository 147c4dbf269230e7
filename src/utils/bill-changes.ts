import type { BillChange } from '../shared/contract/bills';
import { chargeKind, sumOf, type Charge, type ChargeKind } from './charges';
import { fold } from './fold';

export interface Change extends Omit<BillChange, 'before' | 'after' | 'amount'> {
  before: number;
  after: number;
  amount: number;
}

const MONTH_NAMES =
  /\b(jan(uary?)?|feb(ruary?)?|mar(ch|z)?|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?|sep(t|tember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?)\b\.?( (19|20)\d\d\b)?/g;
const NUMERIC_DATES = /\b(\d{4}-\d\d(-\d\d)?|\d\d?[./]\d\d?[./](\d{4}|\d\d)?|\d\d?[./]\d{4})/g;
const INSTALMENT = /\b(\d{1,2}) ?(?:of|von|\/) ?(\d{1,2})\b/g;
/** Letters, figures and what else tells products apart: 1.5 GB is not 15 GB, nor TV+ TV. */
const NAME_PARTS = /\d+(?:[.,]\d+)*|[\p{L}\p{N}+]/gu;

/** "Fibre 300, March" continues "Fibre 300, February", and "Calls, 12 min" continues "Calls, 90 min". */
function identityOf(charge: Charge, kind: ChargeKind): string {
  const undated = fold(charge.description)
    .replace(MONTH_NAMES, '')
    .replace(NUMERIC_DATES, '')
    // 3/24 counts instalments, but 50/10 is a line's speed.
    .replace(INSTALMENT, (all, nth: string, count: string) => (Number(nth) <= Number(count) ? '' : all));
  const name = undated.match(kind === 'usage' ? /\p{L}/gu : NAME_PARTS)?.join('');
  return JSON.stringify([charge.connection, kind, name]);
}

interface Group {
  kind: ChargeKind;
  before: Charge[];
  after: Charge[];
}

function causeOf(kind: ChargeKind, before: Charge | undefined, after: Charge | undefined): Change['cause'] {
  if (kind === 'usage') return 'usage';
  if (before && after) return 'price-change';
  if (kind === 'discount') return after ? 'new-discount' : 'ended-discount';
  return after ? 'new-charge' : 'ended-charge';
}

/** The charges of `charges` that have no twin of the same amount in `others`. */
function unmatched(charges: Charge[], others: Charge[]): Charge[] {
  const twins = new Map<number, number>();
  for (const { amount } of others) twins.set(amount, (twins.get(amount) ?? 0) + 1);
  return charges.filter(({ amount }) => {
    const left = twins.get(amount) ?? 0;
    twins.set(amount, left - 1);
    return left <= 0;
  });
}

function merged(charges: Charge[]): Charge | undefined {
  return charges[0] && { ...charges[0], amount: sumOf(charges) };
}

function pairsOf({ kind, before, after }: Group): (Charge | undefined)[][] {
  if (kind === 'usage' || kind === 'tax') return [[merged(before), merged(after)]];
  const gone = unmatched(before, after);
  const come = unmatched(after, before);
  // Two purchases are two events, not one whose price changed.
  if (kind === 'one-off') return [...gone.map((old) => [old]), ...come.map((now) => [undefined, now])];
  return Array.from({ length: Math.max(gone.length, come.length) }, (_, at) => [gone[at], come[at]]);
}

/** A carried balance and the payments on it are one figure, so that a month paid in full shows no change. */
function carriedChange(before: readonly Charge[], after: readonly Charge[]): Change[] {
  const [old = [], now = []] = [before, after].map((lines) => lines.filter(({ carried }) => carried));
  const amount = sumOf(now) - sumOf(old);
  const description = (now[0] ?? old[0])?.description;
  if (amount === 0 || description === undefined) return [];
  const cause = sumOf(now) === 0 ? 'ended-charge' : sumOf(old) === 0 ? 'new-charge' : 'price-change';
  return [
    { cause, kind: 'one-off', description, before: sumOf(old), after: sumOf(now), amount, carried: true },
  ];
}

/** Why one bill differs from the one before, largest effect first. The amounts sum to the difference. */
export function compareBills(before: readonly Charge[], after: readonly Charge[]): Change[] {
  const groups = new Map<string, Group>();
  function add(side: 'before' | 'after', charge: Charge): void {
    const kind = chargeKind(charge);
    const identity = identityOf(charge, kind);
    const group = groups.get(identity) ?? { kind, before: [], after: [] };
    groups.set(identity, group);
    group[side].push(charge);
  }
  for (const charge of after) if (!charge.carried) add('after', charge);
  for (const charge of before) if (!charge.carried) add('before', charge);

  return [...groups.values()]
    .flatMap((group) =>
      pairsOf(group).flatMap(([old, now]): Change[] => {
        const charge = now ?? old;
        const amounts = { before: old?.amount ?? 0, after: now?.amount ?? 0 };
        const amount = amounts.after - amounts.before;
        if (!charge || amount === 0) return [];
        const { description, connection } = charge;
        const { kind } = group;
        return [{ cause: causeOf(kind, old, now), kind, description, connection, ...amounts, amount }];
      }),
    )
    .concat(carriedChange(before, after))
    .sort((one, other) => Math.abs(other.amount) - Math.abs(one.amount));
}
