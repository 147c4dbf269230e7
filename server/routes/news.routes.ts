import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import { NewNews, NewsChange, NewsItem, StaffNews } from '../../src/shared/contract/news';
import {
  correctNews,
  listArchive,
  listNewsForStaff,
  NEWS_CONTENT,
  publishNews,
  readNewsForStaff,
  readNewsItem,
  withdrawNews,
} from '../services/news/archive';
import { rowId } from '../utils/ids';
import type { Access } from './http/access';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';
import { writeIdOf } from './http/writes';

const editors: Access = { admin: ['content'] };

export const newsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/news',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List news and offers, newest first',
        querystring: PageQuery,
        response: { 200: listOf(NewsItem) },
      },
    },
    ({ query }, reply) =>
      sendPublic(
        context,
        reply,
        { content: NEWS_CONTENT, variant: `${query.limit} ${query.cursor ?? ''}` },
        () => listArchive(context, query),
      ),
  );

  api.get(
    '/v1/news/:id',
    {
      config: { access: 'public' },
      schema: { summary: 'Read a news item', params: IdParams, response: { 200: NewsItem } },
    },
    ({ params }, reply) =>
      sendPublic(context, reply, { content: NEWS_CONTENT, variant: params.id }, () =>
        readNewsItem(context, rowId(params.id)),
      ),
  );

  api.post(
    '/admin/v1/news',
    {
      config: { access: editors },
      schema: {
        summary: 'Publish and push an item, now or at a set time',
        body: NewNews,
        response: { 201: StaffNews },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await publishNews(context, request.body, writeIdOf(request))),
  );

  api.get(
    '/admin/v1/news',
    {
      config: { access: editors },
      schema: {
        summary: 'List all items and how their push went',
        querystring: PageQuery,
        response: { 200: listOf(StaffNews) },
      },
    },
    (request) => listNewsForStaff(context, request.query),
  );

  api.get(
    '/admin/v1/news/:id',
    {
      config: { access: editors },
      schema: { summary: 'Read an item in any state', params: IdParams, response: { 200: StaffNews } },
    },
    (request) => readNewsForStaff(context, rowId(request.params.id)),
  );

  api.patch(
    '/admin/v1/news/:id',
    {
      config: { access: editors },
      schema: {
        summary: 'Correct an item, without pushing it again',
        params: IdParams,
        body: NewsChange,
        response: { 200: StaffNews },
      },
    },
    (request) => correctNews(context, rowId(request.params.id), request.body),
  );

  api.delete(
    '/admin/v1/news/:id',
    {
      config: { access: editors },
      schema: { summary: 'Withdraw an item', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await withdrawNews(context, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
};
