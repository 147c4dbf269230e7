import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { IdParams, listOf } from '../../src/shared/contract/common';
import { Contest, DrawRecord, StaffContest, Winner } from '../../src/shared/contract/contests';
import { enterContest, listContests, readContest, type Viewer } from '../services/contests/contests';
import {
  drawContest,
  exportEntries,
  listContestsForStaff,
  readDrawRecord,
  shownTo,
} from '../services/contests/draws';
import { callerOf, staffOf, type Access } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';
import { sendPublic } from './http/send-encoded';

const staff: Access = { admin: ['content'] };

export const contestsRoutes: Routes = (api, context) => {
  const viewerOf = (request: FastifyRequest): Viewer => ({
    personId: request.caller?.personId,
    language: languageOf(context, request),
  });

  api.get(
    '/v1/contests',
    {
      config: { access: 'optional' },
      schema: { summary: 'List open and recent contests', response: { 200: listOf(Contest) } },
    },
    (request) => listContests(context, viewerOf(request)),
  );

  api.get(
    '/v1/contests/:id',
    {
      config: { access: 'optional' },
      schema: { summary: 'Read a contest', params: IdParams, response: { 200: Contest } },
    },
    (request) => readContest(context, viewerOf(request), request.params.id),
  );

  api.post(
    '/v1/contests/:id/entry',
    {
      config: { access: 'customer' },
      schema: { summary: 'Enter a contest, once', params: IdParams, response: { 200: Contest } },
    },
    (request) =>
      enterContest(
        context,
        { ...viewerOf(request), personId: callerOf(request).personId },
        request.params.id,
      ),
  );

  api.get(
    '/v1/contests/:id/draw',
    {
      config: { access: 'public' },
      schema: { summary: 'Read the record of a draw', params: IdParams, response: { 200: DrawRecord } },
    },
    ({ params: { id } }, reply) =>
      sendPublic(context, reply, { content: 'contests', variant: id }, () => readDrawRecord(context, id)),
  );

  api.get(
    '/admin/v1/draws',
    {
      config: { access: staff },
      schema: {
        summary: 'List contests with their state and number of entries',
        response: { 200: listOf(StaffContest) },
      },
    },
    () => listContestsForStaff(context),
  );

  api.get(
    '/admin/v1/draws/:id/entries',
    { config: { access: staff }, schema: { summary: "Export a contest's entries as CSV", params: IdParams } },
    async (request, reply) => {
      const pieces = await exportEntries(context, staffOf(request), request.params.id);
      return reply.type('text/csv; charset=utf-8').send(Readable.from(pieces));
    },
  );

  api.post(
    '/admin/v1/draws/:id',
    {
      config: { access: staff, replay: false },
      schema: {
        summary: 'Draw the winners of an ended contest, once',
        params: IdParams,
        response: { 200: listOf(Winner) },
      },
    },
    async (request) => {
      const { items } = await drawContest(context, request.params.id);
      return { items: items.map((winner) => shownTo(staffOf(request), winner)) };
    },
  );

  api.get(
    '/admin/v1/draws/:id',
    {
      config: { access: staff },
      schema: { summary: 'Read the record of a draw', params: IdParams, response: { 200: DrawRecord } },
    },
    (request) => readDrawRecord(context, request.params.id),
  );
};
