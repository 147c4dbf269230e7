import type { Balances, StatementRow } from '../../shared/contract/balance';
import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { List } from '../../shared/contract/common';
import type { Payment } from '../../shared/contract/payments';
import { privateKey } from '../storage-key';

export const BALANCE = privateKey<Balances>('balance');
export const STATEMENT = privateKey<List<StatementRow>>('statement');
export const BILLS = privateKey<List<Bill>>('bills');
export const BILL = privateKey<BillDetail>('bill');
export const RECEIPT = privateKey<Payment>('receipt');
/** The ids of bills whose payment the app has yet to see end. */
export const AWAITED_BILLS = privateKey<string[]>('awaited-bills');
