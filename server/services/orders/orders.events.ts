import type { Order } from '../../../src/shared/contract/orders';

export interface OrdersEvents {
  'order.placed': Order;
  'order.reminder': Order;
}
