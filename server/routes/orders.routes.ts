import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import { Order, OrderQuery, OrderResult } from '../../src/shared/contract/orders';
import { getOrder, listOrders, remindOfOrder, settleOrder } from '../services/orders/orders';
import { rowId } from '../utils/ids';
import type { Access } from './http/access';
import type { Routes } from './http/api';

export const ordersRoutes: Routes = (api, context) => {
  const access: Access = { admin: ['orders'] };

  api.get(
    '/admin/v1/orders',
    {
      config: { access },
      schema: {
        summary: 'List orders, newest first',
        querystring: OrderQuery,
        response: { 200: listOf(Order) },
      },
    },
    (request) => listOrders(context, request.query),
  );

  api.get(
    '/admin/v1/orders/:id',
    { config: { access }, schema: { summary: 'Show an order', params: IdParams, response: { 200: Order } } },
    (request) => getOrder(context, rowId(request.params.id)),
  );

  api.post(
    '/admin/v1/orders/:id/result',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Confirm or fail an order',
        params: IdParams,
        body: OrderResult,
        response: { 200: Order },
      },
    },
    (request) => settleOrder(context, rowId(request.params.id), request.body),
  );

  api.post(
    '/admin/v1/orders/:id/reminder',
    {
      config: { access },
      schema: {
        summary: 'Send a pending order to provisioning again',
        params: IdParams,
        response: { 202: NoContent },
      },
    },
    async (request, reply) => {
      await remindOfOrder(context, rowId(request.params.id));
      return reply.code(202).send();
    },
  );
};
