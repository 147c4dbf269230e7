import type { ReceivedPayment } from '../../../src/shared/contract/customers';
import { Refusal } from '../../utils/refusal';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import { requireAccount } from '../accounts/corrections';
import { kindFor } from '../imports/kinds';
import { addRecord } from '../imports/records';
import type { Context } from '../plumbing/context';
import type { Staff } from '../staff/staff';

/** Unlike a record's own route, it never replaces: the reference could be that of another customer's payment. */
export async function recordPayment(
  context: Context,
  staff: Staff,
  typed: string,
  payment: ReceivedPayment,
): Promise<void> {
  const kind = kindFor(staff, 'payments');
  const { username } = await requireAccount(context, typed);
  await addRecord(context, kind, staff.name, { ...payment, username }).catch((cause: unknown) => {
    if (!(cause instanceof Refusal && cause.code === 'import-refused' && cause.kind === 'conflict'))
      throw cause;
    throw new Refusal('conflict', 'reference-taken', STAFF_TEXTS.referenceTaken, {
      field: 'reference',
      cause,
    });
  });
}
