import type { Generated } from 'kysely';
import type { ConnectionKind } from '../../../src/shared/contract/common';

/** `pending` is an order that the operator took elsewhere, such as in a shop. */
export type SubscriptionState = 'active' | 'pending' | 'ended';

export type ServiceType = 'add-on' | 'plan' | 'one-off';

export interface ServicesTables {
  services: {
    id: Generated<number>;
    code: string;
    kind: ConnectionKind;
    name: string;
    description: string;
    monthlyPrice: number;
    onSale: Generated<boolean>;
    type: Generated<ServiceType>;
    /** The data that a plan or a pack includes. Null is unlimited, or none. */
    allowanceMb: number | null;
  };
  subscriptions: {
    connectionId: number;
    serviceId: number;
    state: SubscriptionState;
    /** Who held the connection when this was written. */
    accountId: number | null;
    /** As agreed. Null where only the catalogue's price is known. */
    monthlyPrice: number | null;
  };
}
