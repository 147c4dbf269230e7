import { IdParams, listOf } from '../../src/shared/contract/common';
import {
  Channel,
  GuideParams,
  Movie,
  Programme,
  ProgrammeLookup,
  ProgrammeSearch,
  SpanQuery,
  SportsQuery,
} from '../../src/shared/contract/tv';
import { GUIDE_CONTENT, listChannels, listMovies, MOVIES_CONTENT } from '../services/tv/catalogue';
import {
  findProgrammes,
  listChannelProgrammes,
  listGuide,
  listSports,
  spanOf,
} from '../services/tv/programmes';
import { searchProgrammes } from '../services/tv/search';
import { rowId } from '../utils/ids';
import { found } from '../utils/refusal';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

export const tvRoutes: Routes = (api, context) => {
  const config = { access: 'public' } as const;
  const response = { 200: listOf(Programme) };
  const guide = (...variant: unknown[]): { content: string; variant: string } => ({
    content: GUIDE_CONTENT,
    variant: JSON.stringify(variant),
  });

  api.get(
    '/v1/channels',
    { config, schema: { summary: 'List channels by number', response: { 200: listOf(Channel) } } },
    (_request, reply) =>
      sendPublic(context, reply, guide(), async () => ({ items: await listChannels(context) })),
  );

  api.get(
    '/v1/channels/:id/programmes',
    {
      config,
      schema: {
        summary: "List a channel's programmes that overlap a span, by default the next 31 days",
        params: IdParams,
        querystring: SpanQuery,
        response,
      },
    },
    ({ params, query }, reply) => {
      const span = spanOf(context, query);
      return sendPublic(
        context,
        reply,
        guide(params.id, span.from.getTime(), span.to.getTime()),
        async () => ({
          items: await listChannelProgrammes(context, params.id, span),
        }),
      );
    },
  );

  api.get(
    '/v1/guide/:day',
    {
      config,
      schema: { summary: "List one day's programmes on every channel", params: GuideParams, response },
    },
    ({ params }, reply) =>
      sendPublic(context, reply, guide(params.day), async () => ({
        items: await listGuide(context, params.day),
      })),
  );

  api.get(
    '/v1/sports',
    {
      config,
      schema: {
        summary: 'List sport that is on now or to come, soonest first',
        querystring: SportsQuery,
        response,
      },
    },
    ({ query }, reply) => {
      const span = spanOf(context, query);
      return sendPublic(context, reply, guide(span.from.getTime(), span.to.getTime(), query.cursor), () =>
        listSports(context, span, query.cursor),
      );
    },
  );

  api.get(
    '/v1/programmes',
    {
      config,
      schema: {
        summary: 'Look programmes up by id. Those that were dropped are missing from the answer',
        querystring: ProgrammeLookup,
        response,
      },
    },
    async ({ query }) => ({ items: await findProgrammes(context, query.ids.split(',').map(Number)) }),
  );

  api.get(
    '/v1/programmes/search',
    {
      config,
      schema: {
        summary: 'Search the next 14 days by title, category or channel',
        querystring: ProgrammeSearch,
        response,
      },
    },
    async ({ query }) => ({ items: await searchProgrammes(context, query.q) }),
  );

  api.get(
    '/v1/programmes/:id',
    { config, schema: { summary: 'Read a programme', params: IdParams, response: { 200: Programme } } },
    async ({ params }) => found((await findProgrammes(context, [rowId(params.id)]))[0]),
  );

  api.get(
    '/v1/movies',
    {
      config,
      schema: { summary: 'List pay-per-view films, latest first', response: { 200: listOf(Movie) } },
    },
    (_request, reply) =>
      sendPublic(context, reply, { content: MOVIES_CONTENT }, async () => ({
        items: await listMovies(context),
      })),
  );
};
