import { z } from 'zod';
import { callMollie, MollieError } from '../payments/mollie';
import type { Context } from '../plumbing/context';

const MollieMandate = z.object({
  id: z.string(),
  status: z.string(),
  method: z.string(),
  mandateReference: z.string().nullish(),
  details: z
    .object({
      cardNumber: z.string().nullish(),
      cardExpiryDate: z.iso.date().nullish().catch(null),
      consumerAccount: z.string().nullish(),
    })
    .nullish(),
});
export type MollieMandate = z.infer<typeof MollieMandate>;

const pathOf = (customerId: string, id: string): string =>
  `/customers/${encodeURIComponent(customerId)}/mandates/${encodeURIComponent(id)}`;

/** Mollie answers 410 for a revoked mandate. */
function unlessGone(error: unknown): undefined {
  if (error instanceof MollieError && (error.status === 404 || error.status === 410)) return undefined;
  throw error;
}

/** Mollie needs to know nothing about them. */
export async function createMollieCustomer(context: Context): Promise<string> {
  return (await callMollie(context, '/customers', z.object({ id: z.string() }), { method: 'POST', body: {} }))
    .id;
}

export function fetchMandate(
  context: Context,
  customerId: string,
  id: string,
): Promise<MollieMandate | undefined> {
  return callMollie(context, pathOf(customerId, id), MollieMandate).catch(unlessGone);
}

export async function revokeMandate(context: Context, customerId: string, id: string): Promise<void> {
  await callMollie(context, pathOf(customerId, id), z.unknown(), { method: 'DELETE' }).catch(unlessGone);
}
