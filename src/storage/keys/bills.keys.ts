import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { Payment } from '../../shared/contract/payments';
import type { List } from '../../shared/contract/common';
import { privateKey } from '../storage-key';

export const BILLS = privateKey<List<Bill>>('bills');
export const BILL = privateKey<BillDetail>('bill');
export const PAYMENTS = privateKey<List<Payment>>('payments');
export const RECEIPT = privateKey<Payment>('receipt');
/** The ids of bills whose payment the app has yet to see end. */
export const AWAITED_BILLS = privateKey<string[]>('awaited-bills');
