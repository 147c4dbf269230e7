import { changeForum } from '../../storage/forum/posts.queries';
import {
  erasePersonalData,
  hasBusinessUnderWay,
  selectPersonalData,
} from '../../storage/operations/privacy.queries';
import { Refusal } from '../../utils/refusal';
import { requireCustomer } from '../accounts/customers';
import type { Context } from '../context';

export async function exportCustomer(
  context: Context,
  username: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  return selectPersonalData(context.db, (await requireCustomer(context, username)).id);
}

/** Gives the name under which the financial records remain. */
export async function eraseCustomer(context: Context, username: string): Promise<{ keptAs: string }> {
  const customer = await requireCustomer(context, username);
  const keptAs = `erased-${customer.id}`;
  await changeForum(context.db, async (trx) => {
    if (await hasBusinessUnderWay(trx, customer.id)) {
      throw new Refusal(
        'conflict',
        'business-under-way',
        'The customer has an open payment or a pending order. Erase them when it has ended.',
      );
    }
    await erasePersonalData(trx, customer.id, customer.username, keptAs);
  });
  return { keptAs };
}
