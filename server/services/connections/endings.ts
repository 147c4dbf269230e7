import { endingWithin } from '../../storage/connections/connections.queries';
import { inLongTransaction } from '../../storage/transactions';
import { notifyAll } from '../notifications/notify';
import { contractEnding, discountEnding } from '../orders/orders.notifications';
import type { Job } from '../plumbing/context';
import { operatorDay } from '../services/quote';

const WARNING_DAYS = 31;

export const warnOfEndings: Job = {
  name: 'warn-of-endings',
  cron: '23 10 * * *',
  run(context) {
    const today = operatorDay(context, context.now());
    return inLongTransaction(context.db, async (trx) => {
      await notifyAll(context, trx, contractEnding, endingWithin('contract_end', today, WARNING_DAYS));
      await notifyAll(context, trx, discountEnding, endingWithin('discount_end', today, WARNING_DAYS));
    });
  },
};
