import { readyBills, returnedDebits } from '../../storage/bills/bill-news.queries';
import type { WrittenRows } from '../../storage/imports/written-rows';
import { importedPayments } from '../../storage/payments/payment-news.queries';
import { billReady } from '../bills/bills.notifications';
import type { Tidings } from '../notifications/notify';
import { paymentReceived, paymentReturned } from '../payments/payments.notifications';
import type { Context } from '../plumbing/context';
import { todayOf } from './today';

/** What customers are told of an import of bills or invoices. */
export function tellsOfBills(rows: WrittenRows, context: Context): Tidings[] {
  return [
    { kind: billReady, causes: readyBills(rows, todayOf(context)) },
    { kind: paymentReturned, causes: returnedDebits(rows) },
  ];
}

export function tellsOfPayments(rows: WrittenRows, context: Context): Tidings[] {
  return [
    { kind: paymentReceived, causes: importedPayments(rows, 'payments', todayOf(context)) },
    { kind: paymentReturned, causes: importedPayments(rows, 'returns', todayOf(context)) },
  ];
}
