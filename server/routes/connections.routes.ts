import { IdParams, listOf } from '../../src/shared/contract/common';
import { ConnectionDetail, NewChange, Unblocking } from '../../src/shared/contract/connections';
import { AccountPageQuery, Connection } from '../../src/shared/contract/services';
import { orderChange } from '../services/connections/changes';
import { readConnection } from '../services/connections/connection-detail';
import { listConnections } from '../services/connections/connections';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';
import { writeIdOf } from './http/writes';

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
};
