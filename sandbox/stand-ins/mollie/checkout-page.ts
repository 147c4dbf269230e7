import { escapeAttribute, escapeText } from 'entities';
import type { StoredPayment } from './ledger';

export const OUTCOMES = {
  paid: 'Pay',
  canceled: 'Cancel',
  declined: 'Decline this attempt',
  failed: 'Let it fail',
  expired: 'Let it expire',
} as const;

const STYLE = `
body { margin: 0; min-height: 100vh; display: grid; place-items: center; font: 1rem/1.4 system-ui, sans-serif; background: #f3f3f0; color: #161616 }
main { box-sizing: border-box; width: min(24rem, 100vw); padding: 1.5rem; overflow-wrap: anywhere }
h1 { font-size: 1rem; margin: 0 } strong { display: block; margin-top: 1.5rem; font-size: 2.25rem } p { margin: .25rem 0; color: #555 }
fieldset { margin: 0 0 .5rem; padding: 0; border: 0 } label { display: block; padding: .625rem 0 } [role=alert] { color: #a11 }
form { display: grid; gap: .5rem; margin-top: 1.5rem }
button { min-height: 3rem; border: 1px solid #767676; border-radius: .5rem; font: inherit; color: inherit; background: #fff; cursor: pointer }
button:first-of-type { background: #161616; color: #fff; font-weight: 600 }`;

export function checkoutPage(
  { amount, description, status, methods }: StoredPayment,
  wasDeclined: boolean,
): string {
  const choices = methods.map(
    (method, index) =>
      `<label><input type="radio" name="method" value="${escapeAttribute(method)}"${index ? '' : ' checked'}> ${escapeText(method)}</label>`,
  );
  const declined = wasDeclined
    ? '<p role="alert">That attempt was declined. Choose a method to try again.</p>'
    : '';
  const buttons = Object.entries(OUTCOMES).map(
    ([value, label]) => `<button name="status" value="${value}">${label}</button>`,
  );
  const actions =
    status === 'open'
      ? `${declined}<fieldset><legend>Method</legend>${choices.join('')}</fieldset>${buttons.join('')}`
      : `<button>This payment is ${status}. Go back</button>`;
  return `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title><link rel="icon" href="data:,"><style>${STYLE}</style>
<main><h1>Test checkout</h1><p>A stand-in for Mollie. No money moves.</p>
<strong>${escapeText(`${amount.currency} ${amount.value}`)}</strong><p>${escapeText(description)}</p>
<form method="post">${actions}</form></main></html>`;
}
