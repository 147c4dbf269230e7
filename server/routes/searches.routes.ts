import { listOf, NoContent } from '../../src/shared/contract/common';
import { EmptySearch, EmptySearchCount, TallyQuery } from '../../src/shared/contract/searches';
import { listEmptySearches, noteEmptySearch } from '../services/searches/empty-searches';
import type { Routes } from './http/api';

export const searchesRoutes: Routes = (api, context) => {
  api.post(
    '/v1/empty-searches',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Count a search that found nothing',
        body: EmptySearch,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await noteEmptySearch(context, request.body, request.ip);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/empty-searches',
    {
      config: { access: { admin: ['content'] } },
      schema: {
        summary: 'List the searches that found nothing, commonest first',
        querystring: TallyQuery,
        response: { 200: listOf(EmptySearchCount) },
      },
    },
    (request) => listEmptySearches(context, request.query),
  );
};
