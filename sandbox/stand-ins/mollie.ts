import type { StandIn, StandInOptions } from './stand-in';

export type Mollie = StandIn;

export function startMollie(_options: StandInOptions): Promise<Mollie> {
  return Promise.resolve({ settings: {}, close: () => Promise.resolve() });
}
