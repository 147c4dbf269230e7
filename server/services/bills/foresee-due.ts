import { touchedAccounts } from '../../storage/bills/bills-import';
import type { Target } from '../../storage/imports/target';
import type { ImportKind } from '../imports/kind';
import { dueNotices, measureDue } from '../ledger/due-change';

const TOUCHED = 'touched_accounts';

/** Says in a dry run how the total due changes, and how many open checkouts that touches. */
export function foreseeDue(target: Target): NonNullable<ImportKind['foresee']> {
  return async (trx, { context, staging, options, notices }, rehearse) => {
    await staging.derive(TOUCHED, touchedAccounts(staging, target, options.replace), trx);
    const measure = (): ReturnType<typeof measureDue> => measureDue(context, trx, staging.table(TOUCHED));
    const before = await measure();
    notices.push(
      ...dueNotices(before, await rehearse(measure)).map((sentence) => sentence.replace(/\.$/, '')),
    );
  };
}
