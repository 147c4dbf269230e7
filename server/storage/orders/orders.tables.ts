import type { Generated } from 'kysely';
import type { OrderAction, OrderState } from '../../../src/shared/contract/orders';

export interface OrdersTables {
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
