import type { Generated } from 'kysely';
import type { ConnectionKind } from '../../../src/shared/contract/common';
import type { OrderAction, OrderState } from '../../../src/shared/contract/services';

/** `pending` is an order that the operator took elsewhere, such as in a shop. */
export type SubscriptionState = 'active' | 'pending' | 'ended';

export interface OrdersTables {
  services: {
    id: Generated<number>;
    code: string;
    kind: ConnectionKind;
    name: string;
    description: string;
    monthlyPrice: number;
    onSale: Generated<boolean>;
  };
  subscriptions: { connectionId: number; serviceId: number; state: SubscriptionState };
  orders: {
    id: Generated<number>;
    writeId: string;
    accountId: number;
    connectionId: number | null;
    serviceId: number;
    action: OrderAction;
    state: Generated<OrderState>;
    number: string;
    code: string;
    name: string;
    monthlyPrice: number;
    partMonth: number;
    currency: string;
    reason: string | null;
    placedAt: Date;
    settledAt: Date | null;
    reminders: Generated<number>;
    remindAt: Date;
  };
}
