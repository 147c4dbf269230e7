import type { StandIn, StandInOptions } from './stand-in';

export type Mailbox = StandIn;

export function startMailbox(_options: StandInOptions): Promise<Mailbox> {
  return Promise.resolve({ settings: {}, close: () => Promise.resolve() });
}
