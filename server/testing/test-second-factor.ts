import { URI } from 'otpauth';
import { beginSetup, confirmSetup } from '../services/sign-in/second-factor';
import { identifyCaller } from '../services/sign-in/sessions';
import type { Context } from '../services/plumbing/context';

/** What an authenticator app shows after reading this address, `steps` of 30 seconds from now. */
export function codeFrom(context: Pick<Context, 'now'>, uri: string, steps = 0) {
  return URI.parse(uri).generate({ timestamp: context.now().getTime() + steps * 30_000 });
}

/** Spends the present code, so the next one to work is a step ahead. */
export async function turnOnSecondFactor(context: Context, customer: { token: string; password: string }) {
  const caller = (await identifyCaller(context, customer.token))!;
  const setup = await beginSetup(context, caller, customer.password);
  await confirmSetup(context, caller, codeFrom(context, setup.uri));
  return { ...setup, nextCode: () => codeFrom(context, setup.uri, 1) };
}
