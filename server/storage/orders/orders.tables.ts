import type { Generated } from 'kysely';
import type {
  ChangeTopic,
  ContractAction,
  OrderAction,
  OrderState,
} from '../../../src/shared/contract/orders';
import type { PostalAddress } from '../../../src/shared/contract/details';

export interface OrdersTables {
  orders: {
    id: Generated<number>;
    writeId: string;
    accountId: number;
    connectionId: number | null;
    serviceId: number | null;
    action: OrderAction;
    state: Generated<OrderState>;
    number: string;
    code: string;
    name: string;
    monthlyPrice: number;
    partMonth: number;
    currency: string;
    /** What a change to the connection itself is about. Only one on each can be pending. */
    topic: ChangeTopic | ContractAction | null;
    /** A pack's price, a spending cap, or the price of the plan that is replaced. */
    amount: number | null;
    wantedOn: string | null;
    effectiveOn: string | null;
    newAddress: PostalAddress | null;
    reason: string | null;
    placedAt: Date;
    settledAt: Date | null;
    reminders: Generated<number>;
    remindAt: Date;
  };
}
