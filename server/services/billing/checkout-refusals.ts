import { Refusal } from '../../utils/refusal';

export function nothingOwed(): Refusal {
  return new Refusal('conflict', 'nothing-owed', {
    en: 'There is nothing left to pay on this bill.',
    de: 'Auf dieser Rechnung ist nichts mehr offen.',
  });
}

export function amountChanged(owed: string): Refusal {
  const text = {
    en: 'The amount has changed. Please check it before you pay.',
    de: 'Der Betrag hat sich geändert. Bitte prüfen Sie ihn vor dem Bezahlen.',
  };
  return new Refusal('conflict', 'amount-changed', text, { extra: { owed } });
}

export function checkoutOutdated(): Refusal {
  return new Refusal('conflict', 'checkout-outdated', {
    en: 'The amount changed after a payment was started. You can pay once that one has expired.',
    de: 'Der Betrag hat sich nach Beginn einer Zahlung geändert. Sie können bezahlen, sobald diese abgelaufen ist.',
  });
}

export function tooManyAttempts(): Refusal {
  const text = {
    en: 'Too many payments were started for this bill. Please try again in an hour.',
    de: 'Für diese Rechnung wurden zu viele Zahlungen begonnen. Bitte versuchen Sie es in einer Stunde erneut.',
  };
  return new Refusal('too-many', 'too-many-attempts', text, { retryAfterSeconds: 3600 });
}

export function providerUnreachable(cause?: unknown): Refusal {
  const text = {
    en: 'We could not reach the payment service. Nothing was charged. Please try again.',
    de: 'Der Zahlungsdienst ist nicht erreichbar. Es wurde nichts abgebucht. Bitte versuchen Sie es erneut.',
  };
  return new Refusal('unavailable', 'provider-unreachable', text, { retryAfterSeconds: 5, cause });
}

export function providerRefused(cause: unknown): Refusal {
  const text = {
    en: 'This bill cannot be paid in the app. Nothing was charged. Please contact us.',
    de: 'Diese Rechnung lässt sich nicht in der App bezahlen. Es wurde nichts abgebucht. Bitte kontaktieren Sie uns.',
  };
  return new Refusal('unavailable', 'provider-refused', text, { cause });
}
