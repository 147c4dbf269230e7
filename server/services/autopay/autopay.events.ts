import type { DebitFailure } from '../../../src/shared/contract/autopay';

export interface AutopayEvents {
  'autopay.started': { username: string; mandateReference: string; method: string; acceptedAt: string };
  /** Without `failure`, the customer turned it off. */
  'autopay.ended': { username: string; failure: DebitFailure | undefined };
}
