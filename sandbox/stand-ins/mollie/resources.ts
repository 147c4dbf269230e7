import { toDecimal, toMinor } from '../../../src/utils/money';
import type { StoredMandate } from './customers';
import { isLive, totalOf, type Amount, type Reversal, type ReversalKind, type StoredPayment } from './ledger';

// Payments, refunds and chargebacks as Mollie's API shows them, with every field that its schema requires.

const PROFILE_ID = 'pfl_standIn';

export const link = (href: string, type = 'application/hal+json'): object => ({ href, type });
export const DOCUMENTATION = link('https://docs.mollie.com/', 'text/html');

export const inSeconds = (instant: string): string => instant.replace(/\.\d+Z$/, '+00:00');

export function remainingOf({ amount: { currency, value }, refunds, chargebacks }: StoredPayment): Amount {
  const gone = toMinor(totalOf([...refunds, ...chargebacks], currency).value, currency);
  return { currency, value: toDecimal(Math.max(0, toMinor(value, currency) - gone), currency) };
}

function sumsOf(payment: StoredPayment): object {
  const { currency } = payment.amount;
  // A refund that still waits is not in this sum.
  const paidOut = payment.refunds.filter(({ status }) => status !== 'queued' && status !== 'pending');
  const chargedBack = totalOf(payment.chargebacks, currency);
  return {
    amountRefunded: totalOf(paidOut, currency),
    amountRemaining: remainingOf(payment),
    ...(Number(chargedBack.value) > 0 && { amountChargedBack: chargedBack }),
  };
}

export function presentPayment(origin: string, payment: StoredPayment): object {
  const { id, status, amount, description, redirectUrl, webhookUrl, locale, metadata, methods } = payment;
  const self = `${origin}/v2/payments/${id}`;
  return {
    ...{ resource: 'payment', mode: 'test', profileId: PROFILE_ID },
    ...{ id, status, amount, description, redirectUrl, webhookUrl, locale, metadata },
    sequenceType: payment.sequenceType ?? 'oneoff',
    ...{ customerId: payment.customerId, mandateId: payment.mandateId, details: payment.details },
    method: payment.method ?? (status === 'paid' || methods.length === 1 ? methods[0] : undefined),
    createdAt: inSeconds(payment.createdAt),
    ...(isLive(payment)
      ? { expiresAt: inSeconds(payment.expiresAt), isCancelable: false }
      : { [`${status}At`]: inSeconds(payment.endedAt ?? payment.createdAt) }),
    ...(status === 'paid' && sumsOf(payment)),
    _links: {
      self: link(self),
      dashboard: link(`${origin}/checkout/${id}`, 'text/html'),
      ...(status === 'open' && { checkout: link(`${origin}/checkout/${id}`, 'text/html') }),
      ...(payment.refunds.length > 0 && { refunds: link(`${self}/refunds`) }),
      ...(payment.chargebacks.length > 0 && { chargebacks: link(`${self}/chargebacks`) }),
      documentation: DOCUMENTATION,
    },
  };
}

export function presentReversal(origin: string, kind: ReversalKind, reversal: Reversal): object {
  const {
    id,
    paymentId,
    amount,
    status = 'refunded',
    description = '',
    metadata = null,
    reversedAt,
    reason = null,
  } = reversal;
  const payment = `${origin}/v2/payments/${paymentId}`;
  return {
    ...{ id, paymentId, amount, createdAt: inSeconds(reversal.createdAt) },
    ...(kind === 'refunds'
      ? { resource: 'refund', mode: 'test', status, description, metadata }
      : { resource: 'chargeback', reason, reversedAt: reversedAt ? inSeconds(reversedAt) : null }),
    _links: { self: link(`${payment}/${kind}/${id}`), payment: link(payment), documentation: DOCUMENTATION },
  };
}

export function presentMandate(origin: string, mandate: StoredMandate): object {
  const customer = `${origin}/v2/customers/${mandate.customerId}`;
  return {
    ...{ resource: 'mandate', mode: 'test', ...mandate, mandateReference: null },
    ...{ signatureDate: mandate.createdAt.slice(0, 10), createdAt: inSeconds(mandate.createdAt) },
    _links: {
      self: link(`${customer}/mandates/${mandate.id}`),
      customer: link(customer),
      documentation: DOCUMENTATION,
    },
  };
}
