import type { BillStatus } from '../shared/contract/bills';

/** In minor units. */
interface Ledger {
  total: number;
  paidElsewhere: number;
  paidInApp: number;
}

/** Negative when the bill is in credit. */
export function balanceOf({ total, paidElsewhere, paidInApp }: Ledger): number {
  return total - paidElsewhere - paidInApp;
}

export function owedOn(bill: Ledger): number {
  return Math.max(0, balanceOf(bill));
}

/** How much of what was paid in the app the bill did not need. */
export function overpaidOn(bill: Ledger): number {
  return Math.min(bill.paidInApp, Math.max(0, -balanceOf(bill)));
}

export function statusOf(bill: Ledger & { dueDate: string; processing: boolean }, today: string): BillStatus {
  if (owedOn(bill) === 0) return 'paid';
  if (bill.processing) return 'processing';
  return bill.dueDate < today ? 'overdue' : 'unpaid';
}
