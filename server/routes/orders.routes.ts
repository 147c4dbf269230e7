import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  AccountPageQuery,
  Activation,
  Connection,
  Order,
  OrderQuery,
  OrderResult,
  Service,
  ServiceDetail,
} from '../../src/shared/contract/services';
import type { Context } from '../services/plumbing/context';
import { placeOrder } from '../services/orders/ordering';
import { getOrder, listOrders, remindOfOrder, settleOrder } from '../services/orders/orders';
import { getService, listConnections, listServices } from '../services/orders/services';
import { rowId } from '../utils/ids';
import { callerOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { writeIdOf } from './http/writes';

function customerRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/connections',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List my connections, with their data usage',
        querystring: AccountPageQuery,
        response: { 200: listOf(Connection) },
      },
    },
    (request) => listConnections(context, callerOf(request).accountId, request.query),
  );

  api.get(
    '/v1/services',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List the services that my connections have or can have',
        querystring: AccountPageQuery,
        response: { 200: listOf(Service) },
      },
    },
    (request) => listServices(context, callerOf(request).accountId, request.query),
  );

  api.get(
    '/v1/services/:id',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Show a service, and what activating it would cost',
        params: IdParams,
        response: { 200: ServiceDetail },
      },
    },
    (request) => getService(context, callerOf(request).accountId, request.params.id),
  );

  api.post(
    '/v1/services/:id/activation',
    {
      config: { access: 'order', replay: false },
      schema: {
        summary: 'Order a service at the price shown',
        params: IdParams,
        body: Activation,
        response: { 200: Service },
      },
    },
    (request) =>
      placeOrder(context, {
        action: 'activate',
        accountId: callerOf(request).accountId,
        serviceId: request.params.id,
        monthlyPrice: request.body.monthlyPrice,
        writeId: writeIdOf(request),
      }),
  );

  api.post(
    '/v1/services/:id/deactivation',
    {
      config: { access: 'order', replay: false },
      schema: { summary: 'End a service', params: IdParams, response: { 200: Service } },
    },
    (request) =>
      placeOrder(context, {
        action: 'deactivate',
        accountId: callerOf(request).accountId,
        serviceId: request.params.id,
        writeId: writeIdOf(request),
      }),
  );
}

function adminRoutes(api: Api, context: Context): void {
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
}

export const ordersRoutes: Routes = (api, context) => {
  customerRoutes(api, context);
  adminRoutes(api, context);
};
