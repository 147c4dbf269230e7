import type { NewReport, ReportSubject } from '../../../src/shared/contract/status';
import type { Charge } from '../../../src/utils/charges';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { findBill } from '../../storage/bills/bills.queries';
import { lockConnection } from '../../storage/connections/connections.queries';
import { rowId } from '../../utils/ids';
import { found, notFound, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import { requirePermission, seesConnection, type Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';

type BillQuestion = Extract<NewReport, { kind: 'bill' }>;

/** A question may have waited offline while its bill was reissued, so the index alone could name another line. */
function indexOfLine(lines: Charge[], currency: string, { line, seen }: BillQuestion): number {
  if (!seen) return line;
  const isSeen = (charge: Charge | undefined): boolean =>
    charge?.description === seen.description && charge.amount === parseMinor(seen.amount, currency);
  const index = isSeen(lines[line]) ? line : lines.findIndex(isSeen);
  if (index >= 0) return index;
  throw new Refusal('conflict', 'bill-changed', REPORT_TEXTS.billChanged);
}

/** Checks that the report is about something of this customer's, and notes what that is. */
export async function subjectOf(context: Context, caller: Caller, report: NewReport): Promise<ReportSubject> {
  if (report.kind === 'fault') {
    const id = rowId(report.connectionId);
    if (!seesConnection(caller, id)) throw notFound();
    const { number, kind } = found(await lockConnection(context.db, caller.accountId, id));
    return { kind: 'fault', number, connectionKind: kind, area: report.area || undefined };
  }
  const bill = await findBill(context.db, rowId(report.billId));
  requirePermission(caller, 'read-bills');
  if (bill?.accountId !== caller.accountId) throw notFound();
  const { number, period, currency, lines } = bill;
  const line = indexOfLine(lines, currency, report);
  const { description, amount } = found(lines[line]);
  return {
    kind: 'bill',
    bill: number,
    period,
    line,
    description,
    amount: toDecimal(amount, currency),
    currency,
  };
}
