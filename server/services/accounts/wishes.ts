import { dayOf } from '../../../src/utils/dates';
import { findPerson } from '../../storage/people/people.queries';
import { DAY } from '../../utils/durations';
import { displayLineNumber } from '../../utils/line-number';
import { found } from '../../utils/refusal';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { readService, serviceKey } from '../services/services';
import type { Caller } from './caller';
import { serviceWished } from './household.notifications';

const WISHES: Throttle = { name: 'service-wish', limit: 10, windowMs: DAY };

/** A member cannot order, so they ask. The owner hears of each wish once a day at most. */
export async function askOwnerFor(context: Context, caller: Caller, serviceId: string): Promise<void> {
  const { personId, accountId } = caller;
  const key = serviceKey(serviceId);
  const service = await readService(context.db, caller, key, ['add-on', 'one-off']);
  await spend(context, WISHES, personId);
  const { name } = found(await findPerson(context.db, personId));
  const today = dayOf(context.now().getTime(), context.operator.timeZone);
  await context.db.transaction().execute((trx) =>
    notify(context, trx, serviceWished, {
      to: { accountId },
      key: [personId, ...key, today].join(' '),
      data: {
        about: personId,
        name,
        service: service.name,
        number: displayLineNumber(service.number),
        path:
          service.type === 'one-off'
            ? `/account/connections/${service.connectionId}`
            : `/account/services/${serviceId}`,
      },
    }),
  );
}
