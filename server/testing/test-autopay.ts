import { addDays } from '../../src/utils/dates';
import { agreementsJobs } from '../services/agreements/following';
import { autopayJobs } from '../services/autopay/autopay.jobs';
import { billsJobs } from '../services/bills/bills.jobs';
import { todayOf } from '../services/ledger/today';
import { MollieError } from '../services/payments/mollie';
import { paymentsJobs } from '../services/payments/payments.jobs';
import { after, DAY } from '../utils/durations';
import { openAccount } from './test-account';
import type { TestServer } from './test-server';

const JOBS = [...paymentsJobs, ...autopayJobs, ...agreementsJobs, ...billsJobs];

function unlessMollieFailed(error: unknown) {
  if (!(error instanceof MollieError)) throw error;
}

/** Moves the clock with everyone still signed in, and runs the jobs that deal with money. */
export async function pass(server: TestServer, days: number) {
  server.clock.advance(days * DAY);
  await server.context.db
    .updateTable('sessions')
    .set({ expiresAt: after(server.clock.now(), 30 * DAY) })
    .execute();
  for (const job of JOBS) await job.run(server.context, {}).catch(unlessMollieFailed);
}

/** An account whose bills are dated from today, with its autopay at hand. */
export async function openPayer(server: TestServer) {
  const account = await openAccount(server);
  const { mollie } = server.sandbox;
  const { token } = account.customer;
  const call = (method: string, path: string, body?: object) =>
    server.call(method, `/v1${path}`, { token, body });
  const day = (days: number) => addDays(todayOf(server.context), days);
  const atMollie = () =>
    mollie.payments().filter(({ metadata }) => metadata?.bill?.endsWith(`/${account.customer.username}`));

  return {
    ...{ ...account, call, day, atMollie },
    autopay: () => account.get('/autopay'),
    debits: () => atMollie().filter(({ sequenceType }) => sequenceType === 'recurring'),
    told: async (kind: string) => (await server.inbox(account.customer)).filter((each) => each.kind === kind),
    async bill(amount: string, row = {}) {
      await account.export([{ bill: 'R-1', amount, dueDate: day(20), ...row }]);
      await pass(server, 0);
    },
    /** Goes through the checkout, and gives Mollie's record of the first payment. */
    async setUp(body: object = { methodKind: 'bank' }) {
      const { checkoutUrl } = (await call('PUT', '/autopay', body)).body;
      const id = checkoutUrl.split('/').at(-1);
      await mollie.setStatus(id, 'paid');
      return mollie.payments().find((each) => each.id === id)!;
    },
  };
}
