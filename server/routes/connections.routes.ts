import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import { ConnectionDetail, NewChange, NewCheck, Unblocking } from '../../src/shared/contract/connections';
import { AccountPageQuery, Connection } from '../../src/shared/contract/services';
import { orderChange } from '../services/connections/changes';
import { readConnection } from '../services/connections/connection-detail';
import { listConnections } from '../services/connections/connections';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';
import { writeIdOf } from './http/writes';
import { ContractRequests, NewContractRequest } from '../../src/shared/contract/contract-requests';
import { listContractRequests, requestContractChange } from '../services/orders/contract-requests';

export const connectionsRoutes: Routes = (api, context) => {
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
    (request) => listConnections(context, callerOf(request), request.query),
  );

  const detail = { params: IdParams, response: { 200: ConnectionDetail } };

  api.get(
    '/v1/connections/:id',
    {
      config: { access: 'customer' },
      schema: { summary: "Show a connection's settings, history and offers", ...detail },
    },
    (request) => readConnection(context, callerOf(request), rowId(request.params.id)),
  );

  api.post(
    '/v1/connections/:id/orders',
    {
      config: { access: 'order', replay: false },
      schema: {
        summary: 'Order a pack, another plan, a spending cap or roaming',
        body: NewChange,
        ...detail,
      },
    },
    (request) =>
      orderChange(context, callerOf(request), rowId(request.params.id), request.body, writeIdOf(request)),
  );

  // A lost phone is blocked by whoever uses the line, whatever the state of the account.
  const config = { access: 'customer', replay: false } as const;

  api.put(
    '/v1/connections/:id/block',
    { config, schema: { summary: 'Order that a lost SIM be blocked', ...detail } },
    (request) =>
      orderChange(
        context,
        callerOf(request),
        rowId(request.params.id),
        { action: 'block' },
        writeIdOf(request),
      ),
  );

  api.delete(
    '/v1/connections/:id/block',
    { config, schema: { summary: 'Order that a SIM be unblocked', body: Unblocking, ...detail } },
    (request) =>
      orderChange(
        context,
        callerOf(request),
        rowId(request.params.id),
        { action: 'unblock', ...request.body },
        writeIdOf(request),
      ),
  );

  api.post(
    '/v1/connections/:id/checks',
    { config, schema: { summary: 'Order a line test or a router restart', body: NewCheck, ...detail } },
    (request) =>
      orderChange(context, callerOf(request), rowId(request.params.id), request.body, writeIdOf(request)),
  );

  // Not `order`, which a suspended account lacks: its owner can still give notice.
  api.post(
    '/v1/connections/:id/contract-requests',
    {
      config: { access: 'manage-account', replay: false },
      schema: {
        summary: 'Ask to move or cancel a connection',
        params: IdParams,
        body: NewContractRequest,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await requestContractChange(
        context,
        callerOf(request),
        rowId(request.params.id),
        request.body,
        writeIdOf(request),
      );
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/contract-requests',
    {
      config: { access: 'read-bills' },
      schema: {
        summary: 'List my moves and cancellations, newest first',
        querystring: PageQuery,
        response: { 200: ContractRequests },
      },
    },
    (request) => listContractRequests(context, callerOf(request), request.query),
  );
};
