import { Overview, OverviewQuery } from '../../src/shared/contract/overview';
import { readOverview } from '../services/overview/overview';
import { staffOf } from './http/access';
import type { Routes } from './http/api';

export const overviewRoutes: Routes = (api, context) => {
  api.get(
    '/admin/v1/overview',
    {
      config: { access: { admin: ['billing', 'support', 'content'] }, audit: false },
      schema: {
        summary: 'Sum up accounts in use, money collected, answer times and ratings, day by day',
        querystring: OverviewQuery,
        response: { 200: Overview },
      },
    },
    (request) => readOverview(context, staffOf(request).scopes, request.query),
  );
};
