import { Refusal } from '../../utils/refusal';
import { AUTOPAY_TEXTS } from '../../utils/texts/autopay.texts';
import { PAYMENT_TEXTS } from '../../utils/texts/payment.texts';

export function nothingOwed(): Refusal {
  return new Refusal('conflict', 'nothing-owed', PAYMENT_TEXTS.nothingOwed);
}

export function nothingDue(): Refusal {
  return new Refusal('conflict', 'nothing-owed', PAYMENT_TEXTS.nothingDue);
}

export function otherCheckout(paymentId: number): Refusal {
  return new Refusal('conflict', 'other-checkout', PAYMENT_TEXTS.otherCheckout, {
    extra: { paymentId: String(paymentId) },
  });
}

export function debitOnItsWay(): Refusal {
  return new Refusal('conflict', 'debit-on-its-way', AUTOPAY_TEXTS.onItsWay);
}

export function amountChanged(owed: string): Refusal {
  return new Refusal('conflict', 'amount-changed', PAYMENT_TEXTS.amountChanged, { extra: { owed } });
}

export function checkoutOutdated(): Refusal {
  return new Refusal('conflict', 'checkout-outdated', PAYMENT_TEXTS.checkoutOutdated);
}

export function tooManyAttempts(): Refusal {
  return new Refusal('too-many', 'too-many-attempts', PAYMENT_TEXTS.tooManyAttempts, {
    retryAfterSeconds: 3600,
  });
}

export function providerUnreachable(cause?: unknown): Refusal {
  return new Refusal('unavailable', 'provider-unreachable', PAYMENT_TEXTS.providerUnreachable, {
    retryAfterSeconds: 5,
    cause,
  });
}

export function providerRefused(cause: unknown): Refusal {
  return new Refusal('unavailable', 'provider-refused', PAYMENT_TEXTS.providerRefused, { cause });
}
