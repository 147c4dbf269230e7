import { importRecords } from '../../server/cli/import-client';
import { hashSecret } from '../../server/services/sign-in/password-hash';
import { DAY, MINUTE } from '../../server/utils/durations';
import type { Bill } from '../../src/shared/contract/bills';
import type { List } from '../../src/shared/contract/common';
import type { FaqList } from '../../src/shared/contract/faqs';
import type { Payment } from '../../src/shared/contract/payments';
import type { Conversation } from '../../src/shared/contract/reports';
import { addMonths, dayOf } from '../../src/utils/dates';
import { toDecimal } from '../../src/utils/money';
import { callAs, signInAs, type CustomerCall } from './as-customer';
import { EMPTY_SEARCHES, NEIGHBOURS, REFUND, SECOND_PAYMENT, TALKS, VOTES } from './month-story';
import { DEMO_PASSWORD } from './people';
import { hasRecord, type Seed, type SeedTarget } from './seed';

const DAYS = 30;

type Step = [daysAgo: number, act: () => Promise<unknown>];

/** What the neighbours have done so far, by username. */
interface Month extends SeedTarget {
  apps: Map<string, CustomerCall>;
  payments: Map<string, Payment>;
}

function of<T>(things: Map<string, T>, username: string): T {
  const thing = things.get(username);
  if (!thing) throw new Error(`The demo's month has a step of ${username} too early`);
  return thing;
}

function dayAt({ now, operator }: SeedTarget, daysAgo: number): string {
  return dayOf(now.getTime() - daysAgo * DAY, operator.timeZone);
}

async function importNeighbours(month: Month): Promise<void> {
  const { admin, operator } = month;
  const passwordHash = await hashSecret(DEMO_PASSWORD);
  const period = addMonths(dayAt(month, DAYS), -1);
  const rows = NEIGHBOURS.map(({ username, name, postcode, city, plan, price }, index) => {
    const number = `NET-${770101 + index}`;
    const charge = { description: plan, amount: toDecimal(price, operator.currency), connection: number };
    const bill = `R-${period.replace('-', '')}-${770101 + index}`;
    return {
      customers: { username, name, postcode, city, email: `${username}@example.test`, passwordHash },
      connections: { username, number, kind: 'internet', plan },
      bills: { bill, username, period, dueDate: dayAt(month, 0), ...charge },
    };
  });
  for (const kind of ['customers', 'connections', 'bills'] as const) {
    const records = rows.map((row) => row[kind]);
    await importRecords(admin, kind, records, { silent: true, fileName: `made-up-${kind}.json` });
  }
}

async function pay({ apps, payments, mollie }: Month, username: string): Promise<void> {
  const call = of(apps, username);
  const { items } = await call<List<Bill>>('GET', '/bills');
  const payment = await call<Payment>('POST', `/bills/${items[0]?.id}/payments`, {});
  await mollie.setStatus(payment.providerPaymentId, 'paid');
  payments.set(username, payment);
}

function moneySteps(month: Month): Step[] {
  const { admin, staff, payments, operator } = month;
  const refund = (): Promise<unknown> =>
    (staff.billing ?? admin).post(`/payments/${of(payments, REFUND.username).id}/refunds`, {
      amount: toDecimal(REFUND.amount, operator.currency),
      reason: REFUND.reason,
    });
  const payAgain = (): Promise<unknown> => {
    const { username, when } = SECOND_PAYMENT;
    const { amount, billNumber: bill } = of(payments, username);
    const transfer = {
      reference: 'MADE-UP-1',
      username,
      amount,
      bill,
      date: dayAt(month, when),
      method: 'transfer',
    };
    return importRecords(staff.billing ?? admin, 'payments', [transfer], {
      silent: true,
      fileName: 'made-up-bank-statement.json',
    });
  };
  return [
    ...NEIGHBOURS.map(({ username, paid }): Step => [paid, () => pay(month, username)]),
    [REFUND.when, refund],
    [SECOND_PAYMENT.when, payAgain],
  ];
}

function talkSteps({ apps, admin, staff }: Month): Step[] {
  return TALKS.flatMap(({ username, began, topic, text, answer }): Step[] => {
    let id: string;
    async function write(): Promise<void> {
      const body = { kind: 'other', topic, description: `${text} (Made up.)` };
      ({ id } = await of(apps, username)<Conversation>('POST', '/reports', body));
    }
    if (!answer) return [[began, write]];
    const { afterMinutes, text: reply, helped } = answer;
    async function resolve(): Promise<void> {
      await (staff.agent ?? admin).post(`/reports/${id}/updates`, { reply, state: 'resolved' });
      if (helped !== undefined) await of(apps, username)('PUT', `/reports/${id}/rating`, { helped });
    }
    return [
      [began, write],
      [began - (afterMinutes * MINUTE) / DAY, resolve],
    ];
  });
}

async function lookForHelp({ url }: Month): Promise<void> {
  const guest = callAs(url);
  const faqs = (await guest<FaqList>('GET', '/faqs')).items.filter(({ language }) => language === 'en');
  for (const [index, votes] of VOTES.entries()) {
    const faq = faqs[index * 5];
    for (const helped of faq ? votes : [])
      await guest('POST', `/faqs/${faq?.id}/votes`, { language: 'en', helped });
  }
  for (const [area, query, count] of EMPTY_SEARCHES) {
    for (let time = 0; time < count; time++) await guest('POST', '/empty-searches', { area, query });
  }
}

/** Turns the clock back and lives through the last month, so that the staff app's queues and charts have a past. */
export const seedMonth: Seed = async (target) => {
  const { admin, url, turnBack } = target;
  if (await hasRecord(admin, 'customers', REFUND.username)) return;
  const month: Month = { ...target, apps: new Map(), payments: new Map() };
  const join = async (username: string): Promise<unknown> =>
    month.apps.set(username, await signInAs(url, username, DEMO_PASSWORD));
  const steps: Step[] = [
    [DAYS, () => importNeighbours(month)],
    ...NEIGHBOURS.map(({ username, joined }): Step => [joined, () => join(username)]),
    ...moneySteps(month),
    ...talkSteps(month),
    [5, () => lookForHelp(month)],
    // A day's first look at the overview counts its accounts, as the hourly job would have.
    ...Array.from({ length: DAYS - 1 }, (_, day): Step => [
      day + 1,
      () => (target.staff.editor ?? admin).get('/overview?days=1'),
    ]),
  ];
  for (const [daysAgo, act] of steps.sort(([a], [b]) => b - a)) {
    turnBack(Math.round(daysAgo * DAY));
    await act();
  }
  turnBack(0);
};
