import { isDeepStrictEqual } from 'node:util';
import { isLive, totalOf, type StoredPayment } from '../../sandbox/stand-ins/mollie/ledger';
import { FAILING_SERVICE } from '../../sandbox/stand-ins/provisioning';
import { readBooksOf } from '../../server/services/ledger/ledger';
import { groupBy } from '../../src/utils/group-by';
import { REFUNDS, type Customer } from './customers';
import { countUnfinished } from './settle';
import type { Site } from './site';

export interface Finding {
  kind: string;
  detail: string;
}

type Compare = (kind: string, subject: string, found: unknown, expected: unknown) => void;

const sum = (amounts: number[]) => amounts.reduce((all, amount) => all + amount, 0);
const cents = (value: unknown) => Math.round(Number(value) * 100);

function moneyOf({ status, amount, refunds, chargebacks }: StoredPayment) {
  const [refunded, chargedBack] = [refunds, chargebacks].map((list) => cents(totalOf(list, 'EUR').value));
  return { status, amount: cents(amount.value), refunded, chargedBack };
}

function lookUpBy<T>(items: Iterable<T>, keyOf: (item: T) => unknown) {
  const groups = groupBy(items, keyOf);
  return (key: unknown) => groups.get(key) ?? [];
}

/** What the back office took, once for each `webhook-id`. */
const eventsTaken = ({ sandbox }: Site) => new Map(sandbox.backOffice.received.map((one) => [one.id, one]));

async function auditPayments(site: Site, customers: Customer[], compare: Compare) {
  const theirs = site.sandbox.mollie.payments();
  const ours = await site.db.selectFrom('payments').selectAll().execute();
  const oursWithId = lookUpBy(ours, (payment) => payment.providerPaymentId);
  const eventsAbout = lookUpBy(eventsTaken(site).values(), ({ data }) => data.providerPaymentId);
  const sent = await site.db.selectFrom('events').select(['id', 'messageId']).execute();
  const sentAs = new Map(sent.map(({ id, messageId }) => [messageId, id]));
  for (const payment of theirs) {
    const money = moneyOf(payment);
    const recorded = oursWithId(payment.id).map(({ status, amount, refunded, chargedBack }) => {
      return { status, amount, refunded, chargedBack };
    });
    compare(recorded.length > 0 ? 'payment differs' : 'payment lost', payment.id, recorded, [money]);
    const events = eventsAbout(payment.id);
    const latest = events.toSorted((one, other) => sentAs.get(one.id) - sentAs.get(other.id)).at(-1);
    const told = [events.filter(({ type }) => type === 'payment.paid').length];
    told.push(cents(latest?.data.refunded ?? 0), cents(latest?.data.chargedBack ?? 0));
    const happened = [Number(money.status === 'paid'), money.refunded, money.chargedBack];
    compare('operator told wrongly', `paid, refunded, charged back of ${payment.id}`, told, happened);
  }
  const known = new Set(theirs.map(({ id }) => id));
  const unknown = ours.filter((one) => one.status !== 'abandoned' && !known.has(one.providerPaymentId));
  compare('payment differs', 'payments that Mollie lacks', unknown.length, 0);
  compare('stuck', 'live checkouts at Mollie', theirs.filter(isLive).length, 0);

  const paidBy = lookUpBy(
    theirs.filter(({ status }) => status === 'paid'),
    ({ description }) => description.split('/')[0],
  );
  const accounts = await site.db.selectFrom('accounts').select(['id as accountId', 'username']).execute();
  const books = await readBooksOf(site.db, accounts, '2026-11-01', 'all');
  const booksOf = new Map(accounts.map(({ username }, index) => [username, books[index]]));
  for (const { username, bill, amounts, habit } of customers) {
    const charges = paidBy(bill).map(moneyOf);
    const total = (part: 'amount' | 'refunded' | 'chargedBack') => sum(charges.map((charge) => charge[part]));
    const billed = sum(amounts.map(cents));
    const due = habit === 'walks away' ? 0 : billed;
    compare(total('amount') > due ? 'charged twice' : 'charged wrongly', bill, total('amount'), due);
    compare(
      'refunded wrongly',
      bill,
      total('refunded'),
      habit === 'is refunded' ? sum(REFUNDS.map(cents)) : 0,
    );
    const { balances, bills } = booksOf.get(username);
    const left = billed - total('amount') + total('chargedBack');
    compare('balance differs', bill, [balances[0].due, balances[0].credit], [left, 0]);
    const entered = sum(bills.flatMap(({ entries }) => entries.map(({ amount }) => amount)));
    compare('ledger differs', bill, entered, total('amount') - total('refunded') - total('chargedBack'));
  }
}

async function auditOrders({ db, sandbox }: Site, customers: Customer[], compare: Compare) {
  const ours = lookUpBy(await db.selectFrom('orders').selectAll().execute(), ({ number }) => number);
  const theirs = lookUpBy(sandbox.provisioning.orders.values(), ({ number }) => number);
  const subscriptions = await db
    .selectFrom('subscriptions')
    .innerJoin('connections', 'connections.id', 'connectionId')
    .select(['number', 'state'])
    .execute();
  const subscribed = lookUpBy(subscriptions, ({ number }) => number);
  for (const { number, code } of customers) {
    const orders = ours(number);
    const states = (rows: { state: string }[]) => rows.map(({ state }) => state);
    const ids = (rows: { id: unknown }[]) => rows.map(({ id }) => String(id)).sort();
    const fails = code === FAILING_SERVICE;
    const outcome = [fails ? 'failed' : 'active'];
    compare(orders.length > 1 ? 'ordered twice' : 'order differs', number, states(orders), outcome);
    compare('order lost', `at provisioning for ${number}`, ids(theirs(number)), ids(orders));
    compare('subscription differs', number, states(subscribed(number)), fails ? [] : outcome);
  }
}

/** Compares our records with the stand-ins', and both with what each customer meant to do. */
export async function audit(site: Site, customers: Customer[]) {
  const findings: Finding[] = [];
  const compare: Compare = (kind, subject, found, expected) => {
    if (isDeepStrictEqual(found, expected)) return;
    findings.push({ kind, detail: `${subject}: ${JSON.stringify(found)}, not ${JSON.stringify(expected)}` });
  };
  await auditPayments(site, customers, compare);
  await auditOrders(site, customers, compare);

  const taken = eventsTaken(site);
  for (const { messageId, type } of await site.db.selectFrom('events').selectAll().execute()) {
    compare('event lost', messageId, taken.get(messageId)?.type, type);
  }
  for (const [what, count] of Object.entries(await countUnfinished(site.db))) {
    compare('stuck', `unfinished ${what}`, count, 0);
  }
  const failures = site.history.flatMap(({ logs }) => logs.filter((line) => line.includes('request failed')));
  compare('server error', 'requests answered with 500', failures.slice(0, 3), []);
  return findings;
}
