import { sumBy, type LedgerBill, type Part } from './ledger';

/** When `owed` falls due. Money pays the earliest part first, and what a bill has gained goes to the last. */
export function openParts({ agreement, dueDate }: LedgerBill, owed: number): Part[] {
  if (owed <= 0) return [];
  if (!agreement) return [{ dueDate, amount: owed }];
  let left = owed;
  const gained = Math.max(0, owed - sumBy(agreement.parts, ({ amount }) => amount));
  return agreement.parts
    .toReversed()
    .flatMap((part, index) => {
      const amount = Math.min(left, part.amount + (index === 0 ? gained : 0));
      left -= amount;
      return amount > 0 ? { dueDate: part.dueDate, amount } : [];
    })
    .reverse();
}

/** What the customer must see to themselves, since autopay has not announced it. */
export function leftToPay({ announced }: LedgerBill, { dueDate, amount }: Part): number {
  return Math.max(0, amount - (announced?.find((each) => each.dueDate === dueDate)?.amount ?? 0));
}
