import type { Finding } from './audit';
import type { Site } from './site';

/** Each payment, refund, chargeback and order that ended gave its customer exactly one inbox item, and nothing else gave one. */
export async function auditInboxes({ db, sandbox }: Site): Promise<Finding[]> {
  const payments = await db.selectFrom('payments').select(['id', 'accountId', 'providerPaymentId']).execute();
  const orders = await db.selectFrom('orders').select(['id', 'accountId', 'state']).execute();
  const expected = orders.map(
    ({ id, accountId, state }) => `${accountId} order-${state === 'failed' ? 'failed' : 'finished'} ${id}`,
  );
  const mayHave: string[] = [];
  for (const { id, status, refunds, chargebacks } of sandbox.mollie.payments()) {
    const ours = payments.find(({ providerPaymentId }) => providerPaymentId === id);
    if (!ours) continue;
    if (status === 'paid') expected.push(`${ours.accountId} payment-received ${ours.id}`);
    // A failure is told only if we had handed the checkout over, and a chargeback only if we saw it before it was reversed.
    if (status === 'failed') mayHave.push(`${ours.accountId} payment-failed ${ours.id}`);
    for (const refund of refunds) expected.push(`${ours.accountId} payment-refunded ${refund.id}`);
    for (const chargeback of chargebacks) {
      (chargeback.reversedAt ? mayHave : expected).push(
        `${ours.accountId} payment-returned ${chargeback.id}`,
      );
    }
  }

  const items = await db.selectFrom('notifications').select(['personId', 'kind', 'key']).execute();
  const told = items
    .filter(({ kind }) => /^(payment|order)-/.test(kind))
    .map(({ personId, kind, key }) => `${personId} ${kind} ${key}`);
  const causes = new Set([...expected, ...mayHave]);
  const heard = new Set(told);
  return [
    ...expected.filter((cause) => !heard.has(cause)).map((detail) => ({ kind: 'customer not told', detail })),
    // Deleting a cause at its first item leaves a second one without any.
    ...told
      .filter((item) => !causes.delete(item))
      .map((detail) => ({ kind: 'customer told wrongly', detail })),
  ];
}
