import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startMollie, type Mollie } from './mollie';

const REQUEST = {
  amount: { currency: 'EUR', value: '16.10' },
  description: '<b>R-1</b>',
  redirectUrl: 'app://back',
};

async function start(dataDir?: string, now = () => new Date()) {
  const mollie = await startMollie({ now, dataDir });
  onTestFinished(() => mollie.close());
  return mollie;
}

async function call({ settings }: Mollie, path: string, body?: object, key?: string) {
  const response = await fetch(`${settings.MOLLIE_API_URL}/v2${path}`, {
    method: body ? 'POST' : 'GET',
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${settings.MOLLIE_API_KEY}`,
      'content-type': 'application/json',
      ...(key && { 'idempotency-key': key }),
    },
  });
  return { status: response.status, body: JSON.parse(await response.text()) };
}

test('a key replays its first reply for an hour, across a restart, and only for the same request', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'mollie-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const first = await call(await start(folder), '/payments', REQUEST, 'k');
  let ahead = 0;
  const restarted = await start(folder, () => new Date(Date.now() + ahead));
  expect((await call(restarted, '/payments', REQUEST, 'k')).body.id).toBe(first.body.id);
  expect((await call(restarted, '/payments', { ...REQUEST, description: 'Other' }, 'k')).status).toBe(400);
  ahead = 61 * 60_000;
  expect((await call(restarted, '/payments', REQUEST, 'k')).body.id).not.toBe(first.body.id);
});

test.each([
  ['EUR', '16.1'],
  ['JPY', '100.00'],
  ['EUR', '0.00'],
])('refuses %s %s', async (currency, value) => {
  const reply = await call(await start(), '/payments', { ...REQUEST, amount: { currency, value } });
  expect(reply).toMatchObject({ status: 422, body: { field: 'amount' } });
});

test('lists newest first, with a link to the next page', async () => {
  const mollie = await start();
  const [older, newer] = [await call(mollie, '/payments', REQUEST), await call(mollie, '/payments', REQUEST)];
  const { body } = await call(mollie, '/payments?limit=1');
  expect(body._embedded.payments).toMatchObject([{ id: newer.body.id }]);
  expect(body._links.next.href).toContain(`from=${older.body.id}`);
});

test('the checkout shows text as text, and a payment that has ended stays ended', async () => {
  const mollie = await start();
  const checkout = (await call(mollie, '/payments', REQUEST)).body._links.checkout.href;
  expect(await (await fetch(checkout)).text()).not.toContain('<b>');
  for (const status of ['canceled', 'paid']) {
    await fetch(checkout, { method: 'POST', body: new URLSearchParams({ status }), redirect: 'manual' });
  }
  expect(mollie.payments()).toMatchObject([{ status: 'canceled' }]);
});

test.each([
  [['creditcard', 'ideal'], 'open', /Choose a method/],
  [['creditcard'], 'failed', /This payment is failed/],
])('with the methods %j, a declined attempt leaves the payment %s', async (method, status, page) => {
  const mollie = await start();
  const checkout = (await call(mollie, '/payments', { ...REQUEST, method })).body._links.checkout.href;
  await fetch(checkout, {
    method: 'POST',
    body: new URLSearchParams({ status: 'declined' }),
    redirect: 'manual',
  });
  expect(mollie.payments()).toMatchObject([{ status }]);
  expect(await (await fetch(`${checkout}?declined`)).text()).toMatch(page);
});

test('a refund waits, is not yet in the refunded sum, and is refused when repeated or too large', async () => {
  const mollie = await start();
  const { id } = (await call(mollie, '/payments', REQUEST)).body;
  await mollie.setStatus(id, 'paid');
  const refund = (value: string) =>
    call(mollie, `/payments/${id}/refunds`, { amount: { currency: 'EUR', value } });
  expect(await refund('5.00')).toMatchObject({ status: 201, body: { status: 'pending' } });
  expect([(await refund('5.00')).status, (await refund('11.11')).status]).toEqual([409, 422]);
  expect((await call(mollie, `/payments/${id}`)).body).toMatchObject({
    amountRefunded: { value: '0.00' },
    amountRemaining: { value: '11.10' },
  });
});
