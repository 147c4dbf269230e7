import type { NewReport, ReportSubject } from '../../../src/shared/contract/reports';
import type { Charge } from '../../../src/utils/charges';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { addressPlace, faultPlace } from '../../../src/utils/notice-areas';
import { findBill } from '../../storage/bills/bills.queries';
import { selectLocatedConnections, type LocatedRow } from '../../storage/status/reach.queries';
import { rowId } from '../../utils/ids';
import { found, notFound, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import { requirePermission, seesConnection, type Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import type { FaultSite } from './bunches';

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

function siteOf({ kind, postcode, city }: LocatedRow, typed: string | undefined): FaultSite {
  const address = (postcode ?? city) === null ? undefined : addressPlace(postcode, city);
  const place = faultPlace(kind, address, typed);
  const area = (place.isTyped ? typed : (city ?? postcode)) ?? '';
  return { kind, place, area, postcode: place.postcode ?? null, town: place.town.join(' ') || null };
}

/** Checks that the report is about something of this customer's, and notes what and where that is. */
export async function subjectOf(
  context: Context,
  caller: Caller,
  report: NewReport,
): Promise<{ subject: ReportSubject; site?: FaultSite }> {
  if (report.kind === 'other') return { subject: { kind: 'other', topic: report.topic } };
  if (report.kind === 'bill') return { subject: await billSubject(context, caller, report) };
  const id = rowId(report.connectionId);
  if (!seesConnection(caller, id)) throw notFound();
  const connection = found((await selectLocatedConnections(context.db, caller.accountId, id))[0]);
  const area = report.area || undefined;
  return {
    subject: {
      kind: 'fault',
      number: connection.number,
      connectionKind: connection.kind,
      area,
      tried: report.tried,
    },
    site: siteOf(connection, area),
  };
}

async function billSubject(context: Context, caller: Caller, report: BillQuestion): Promise<ReportSubject> {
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
