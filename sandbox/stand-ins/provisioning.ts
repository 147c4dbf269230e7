import type { BackOffice } from './back-office';
import type { StandIn, StandInOptions } from './stand-in';

export type Provisioning = StandIn;

export function startProvisioning(_options: StandInOptions, _backOffice: BackOffice): Provisioning {
  return { settings: {}, close: () => Promise.resolve() };
}
