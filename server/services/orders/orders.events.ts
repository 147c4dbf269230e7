import type { Order } from '../../../src/shared/contract/services';

export interface OrdersEvents {
  'order.placed': Order;
  'order.reminder': Order;
}
