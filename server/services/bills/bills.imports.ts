import type { Charge } from '../../../src/utils/charges';
import { toDecimal } from '../../../src/utils/money';
import { BILL_WITH_USERNAME, BILLS, billsWithFigures, layOverStored } from '../../storage/bills/bills-import';
import { storeOriginals } from '../../storage/bills/originals.queries';
import { selectNotes, type StoredRecord } from '../../storage/imports/imports.queries';
import { hasValue } from '../../storage/imports/table-shape';
import { counted, inNumber } from '../../utils/wording';
import type { ImportKind } from '../imports/kind';
import { IMPORT_LIMITS } from '../imports/limits';
import { postImport } from '../ledger/post-import';
import { tellsOfBills } from '../ledger/tidings';
import { todayOf } from '../ledger/today';
import { BILL_FIELDS, billField } from './exports/bill-fields';
import { stageExport } from './exports/stage-export';
import { foreseeDue } from './foresee-due';
import { stageInvoices } from './invoices/stage-invoices';

/** Both kinds stage what their files say of each bill, and from there on are the same. */
const writingBills = {
  scope: 'billing',
  targets: [BILLS],
  async match(trx, { staging, context, operator, warnings, notes }) {
    const { currency, payments } = operator;
    const unasked = await layOverStored(trx, staging, {
      now: context.now(),
      today: todayOf(context),
      currency,
      termDays: payments.termDays,
    });
    warnings.addFirst(
      await selectNotes(trx, staging.table(BILLS.table), 'skipped', IMPORT_LIMITS.listedRows),
    );
    if (unasked === 0) return;
    notes.push(
      `${counted(unasked, BILLS.noun)} ${inNumber(unasked, 'stays', 'stay')} void or draft, since the file gives no other status.`,
    );
  },
  foresee: foreseeDue(BILLS),
  // A figure that is given again says that it still holds, which may be news.
  hearsRepeats: true,
  tells: tellsOfBills,
  afterChange: (trx, bills, context, { staging, ...change }) =>
    postImport(context, trx, { ...change, bills, stated: staging && billsWithFigures(staging) }),
} satisfies Partial<ImportKind>;

function show(stored: StoredRecord): StoredRecord {
  const decimal = (minor: unknown): string => toDecimal(Number(minor), String(stored['currency']));
  return {
    bill: stored['number'],
    username: stored['username'],
    period: stored['period'],
    issueDate: stored['issue_date'],
    dueDate: stored['due_date'],
    currency: stored['currency'],
    status: stored['state'],
    collection: stored['collected'] ? 'debit' : 'customer',
    paid: stored['reported_paid'] === null ? null : decimal(stored['reported_paid']),
    paidElsewhere: decimal(stored['paid_elsewhere']),
    lines: (stored['lines'] as Charge[]).map(({ carried, ...line }) => ({
      ...line,
      amount: decimal(line.amount),
      role: carried ? 'carried' : 'charge',
    })),
  };
}

const bills: ImportKind = {
  ...writingBills,
  name: 'bills',
  fields: BILL_FIELDS,
  stage: stageExport,
  records: {
    key: ['bill'],
    statements: ['paid'],
    select: BILL_WITH_USERNAME,
    find: ([number]) => hasValue('number', billField, number),
    show,
  },
};

const invoices: ImportKind = {
  ...writingBills,
  name: 'invoices',
  stage: stageInvoices,
  async afterChange(trx, keys, context, change) {
    if (change.staging) await storeOriginals(trx, change.staging);
    await writingBills.afterChange(trx, keys, context, change);
  },
};

export const billsImports: ImportKind[] = [bills, invoices];
