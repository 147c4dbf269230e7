import type { Agreement } from '../../../src/shared/contract/agreements';
import { groupBy } from '../../../src/utils/group-by';
import type { Standing } from '../../../src/utils/ledger/balance';
import { sumBy } from '../../../src/utils/ledger/ledger';
import { leftToPay } from '../../../src/utils/ledger/parts';
import { toDecimal } from '../../../src/utils/money';
import type { AgreementRow } from '../../storage/agreements/agreements.queries';
import { readBillHolder } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import type { Books } from '../ledger/ledger';
import type { AgreementsEvents } from './agreements.events';

/** In minor units. `late` leaves out what autopay has announced, and what is being confirmed. */
export interface InstalmentState {
  dueDate: string;
  amount: number;
  owed: number;
  late: number;
}

function billsUnder({ id }: AgreementRow, { standings }: Books): Standing[] {
  return [...standings.values()].filter(
    ({ bill, owed, collecting }) => bill.agreement?.id === id && owed + collecting > 0,
  );
}

export function instalmentsOf(row: AgreementRow, books: Books, today: string): InstalmentState[] {
  const open = billsUnder(row, books).flatMap(({ bill, parts }) =>
    parts.map((part) => ({ ...part, unseen: bill.checkout?.isPending ? 0 : leftToPay(bill, part) })),
  );
  return [...groupBy(row.parts, ({ dueDate }) => dueDate)].map(([dueDate, parts]) => {
    const own = open.filter((part) => part.dueDate === dueDate);
    return {
      dueDate,
      amount: sumBy(parts, ({ amount }) => amount),
      owed: sumBy(own, ({ amount }) => amount),
      late: dueDate < today ? sumBy(own, ({ unseen }) => unseen) : 0,
    };
  });
}

/** The job notes that an agreement is kept only later. */
export function stateOf(row: AgreementRow, books: Books): Agreement['state'] {
  return row.state === 'running' && billsUnder(row, books).length === 0 ? 'kept' : row.state;
}

export function toAgreement(row: AgreementRow, books: Books, today: string): Agreement {
  const { id, kind, currency, createdAt, parts } = row;
  const money = (minor: number): string => toDecimal(minor, currency);
  const instalments = instalmentsOf(row, books, today);
  return {
    ...{ id: String(id), kind, currency, state: stateOf(row, books), createdAt: createdAt.toISOString() },
    amount: money(sumBy(parts, ({ amount }) => amount)),
    instalments: instalments.map(({ dueDate, amount, owed, late }) => ({
      dueDate,
      amount: money(amount),
      owed: money(owed),
      isLate: late > 0,
    })),
    endsAfter: instalments.some(({ late }) => late > 0) ? (row.endsAfter ?? undefined) : undefined,
  };
}

export async function toEvent(db: Db, row: AgreementRow): Promise<AgreementsEvents['agreement.made']> {
  const { id, accountId, kind, currency, grantedBy, parts } = row;
  return {
    ...{ agreementId: String(id), kind, currency, grantedBy: grantedBy ?? undefined },
    username: (await readBillHolder(db, accountId)).username,
    amount: toDecimal(
      sumBy(parts, ({ amount }) => amount),
      currency,
    ),
    parts: parts.map((part) => ({
      ...part,
      billId: String(part.billId),
      amount: toDecimal(part.amount, currency),
    })),
  };
}
