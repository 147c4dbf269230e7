import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FAILING_SERVICE } from '../../sandbox/stand-ins/provisioning';
import { importRecords } from '../../server/cli/import-client';
import { openSession } from '../../server/services/sign-in/open-session';
import type { Context } from '../../server/services/plumbing/context';
import { callAt } from '../../server/testing/call';
import type { Balance } from '../../src/shared/contract/balance';
import { diceFor } from './dice';
import type { Site } from './site';

const PRICE = '4.99';
export const REFUNDS = ['1.00', '2.50'];
const RETRY_MS = 400;
const PATIENCE_MS = 180_000;

type Habit =
  | 'pays'
  | 'cancels first'
  | 'is declined first'
  | 'is refunded'
  | 'charges back'
  | 'disputes and loses'
  | 'walks away';

/** Customers with a line and some bills each, imported and signed in. */
export async function addCustomers({ admin, db, clock }: Site, count: number, seed: number) {
  const dice = diceFor(seed, 'customers');
  const habit = dice.deck<Habit>(
    [9, 'pays'],
    [1, 'cancels first'],
    [1, 'is declined first'],
    [2, 'is refunded'],
    [1, 'charges back'],
    [1, 'disputes and loses'],
    [1, 'walks away'],
  );
  const wish = dice.deck([7, 'EXTRA'], [1, FAILING_SERVICE]);
  const amount = () => `${10 + dice.below(90)}.${10 + dice.below(90)}`;
  const people = Array.from({ length: count }, (_, n) => ({
    username: `customer-${n}`,
    number: `NET-${n}`,
    bill: `B-${n}`,
    // One bill, two, or two and a credit note.
    amounts: [amount(), amount(), '-5.00'].slice(0, 1 + (n % 3)),
    habit: habit(),
    code: wish(),
  }));
  const load = (kind: string, row: (person: (typeof people)[0]) => object) =>
    importRecords(admin, kind, people.map(row));
  const month = { period: '2026-10', dueDate: '2026-11-20', currency: 'EUR', description: 'Fibre' };
  await load('customers', ({ username }) => ({ username, name: username }));
  await load('connections', ({ username, number }) => ({
    username,
    number,
    kind: 'internet',
    plan: 'Fibre',
  }));
  const bills = people.flatMap(({ username, bill, amounts }) =>
    amounts.map((amount, nth) => ({ username, bill: `${bill}/${nth}`, amount, ...month })),
  );
  await importRecords(admin, 'bills', bills);
  const service = (code) => ({ code, kind: 'internet', name: code, description: code, monthlyPrice: PRICE });
  await importRecords(admin, 'services', ['EXTRA', FAILING_SERVICE].map(service));

  const rows = await db.selectFrom('accounts').select(['id', 'username']).execute();
  const ids = new Map(rows.map(({ id, username }) => [username, id]));
  return Promise.all(
    people.map(async (person) => {
      const session = await openSession({ now: clock.now } as Context, db, ids.get(person.username));
      return { ...person, token: session.accessToken };
    }),
  );
}

export type Customer = Awaited<ReturnType<typeof addCustomers>>[number];

/** Pays the bills and orders a service, tapping everything twice and trying again until there is an answer. */
export async function act({ balancer, settings, sandbox: { mollie } }: Site, customer: Customer) {
  const { token, habit, code } = customer;
  const patience = AbortSignal.timeout(PATIENCE_MS);
  const pause = () => sleep(RETRY_MS, undefined, { signal: patience });

  async function insist(method: string, path: string, body?: object, key: string = randomUUID()) {
    const as = path.startsWith('/admin/') ? settings.TELECARE_ADMIN_TOKEN : token;
    const options = { token: as, body, headers: { 'idempotency-key': key } };
    for (;;) {
      const reply = await callAt(balancer.url, method, path, options).catch(() => undefined);
      if (reply && [200, 201, 409].includes(reply.status)) return reply.body;
      if (reply && reply.status < 500) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
      await pause();
    }
  }

  const visited = new Set<string>();
  /**
   * Taps Pay on the oldest bill and on everything at once, as from two devices, and goes through every
   * checkout that comes up and is new. False if there was none.
   */
  async function tapPay({ due, bills: [oldest] }: Balance, status: string | undefined) {
    const taps = [
      insist('POST', `/v1/bills/${oldest.id}/payments`, { amount: oldest.owed }),
      insist('POST', '/v1/payments', { amount: due }),
    ];
    const before = visited.size;
    for (const { checkoutUrl, providerPaymentId } of await Promise.all(taps)) {
      if (!checkoutUrl || visited.has(providerPaymentId)) continue;
      visited.add(providerPaymentId);
      const form = { method: 'POST', body: new URLSearchParams({ status }), redirect: 'manual' } as const;
      if (status) await (await fetch(checkoutUrl, form)).arrayBuffer();
    }
    return visited.size > before;
  }

  /** Staff ask twice at once, and again until they have an answer. */
  async function refund(id: string) {
    const key = randomUUID();
    const ask = () =>
      insist('POST', `/admin/v1/payments/${id}/refunds`, { amount: REFUNDS[0], reason: 'Goodwill' }, key);
    while (!(await Promise.all([ask(), ask()])).some((reply) => reply.providerRefundId)) await pause();
    await mollie.refund(id, REFUNDS[1]);
  }

  async function pay() {
    const balance = async (): Promise<Balance> => (await insist('GET', '/v1/balance')).items[0];
    const shown = await balance();
    const first = { 'cancels first': ['canceled'], 'is declined first': ['failed'] }[habit] ?? [];
    for (const status of [...first, habit === 'walks away' ? undefined : 'paid']) {
      while (!(await tapPay(shown, status))) await pause();
    }
    if (habit === 'walks away') return;
    // Nothing may say "paid" yet, so they try once more, and would pay again if they were let.
    await tapPay(shown, 'paid');
    for (let now = await balance(); now.bills.length > 0; now = await balance()) {
      if (!(await tapPay(now, 'paid'))) await pause();
    }
    const paid = [...visited].at(-1);
    if (habit === 'is refunded') await refund(paid);
    if (habit === 'charges back') await mollie.chargeBack(paid);
    if (habit === 'disputes and loses') await mollie.reverseChargeback(await mollie.chargeBack(paid));
  }

  async function order() {
    const { id } = (await insist('GET', '/v1/services')).items.find((service) => service.code === code);
    const tap = (key: string) =>
      insist('POST', `/v1/services/${id}/activation`, { monthlyPrice: PRICE }, key);
    const key = randomUUID();
    // After a failed order, a tap with a new key is a new wish. A repeat of the first request never is.
    await Promise.all([tap(key), tap(code === FAILING_SERVICE ? key : randomUUID())]);
    await pause();
    await tap(key);
  }

  await Promise.all([pay(), order()]);
}
