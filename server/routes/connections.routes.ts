import { listOf } from '../../src/shared/contract/common';
import { AccountPageQuery, Connection } from '../../src/shared/contract/services';
import { listConnections } from '../services/connections/connections';
import { callerOf } from './http/access';
import type { Routes } from './http/api';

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
};
