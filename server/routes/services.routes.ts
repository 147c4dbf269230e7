import { IdParams, listOf } from '../../src/shared/contract/common';
import { AccountPageQuery, Activation, Service, ServiceDetail } from '../../src/shared/contract/services';
import { placeOrder } from '../services/orders/ordering';
import { getService, listServices } from '../services/services/services';
import { callerOf } from './http/access';
import type { Routes } from './http/api';
import { writeIdOf } from './http/writes';

export const servicesRoutes: Routes = (api, context) => {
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
    (request) => listServices(context, callerOf(request), request.query),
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
    (request) => getService(context, callerOf(request), request.params.id),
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
};
