import type { StandIn, StandInOptions } from './stand-in';

export type Fcm = StandIn;

export function startFcm(_options: StandInOptions): Promise<Fcm> {
  return Promise.resolve({ settings: {}, close: () => Promise.resolve() });
}
