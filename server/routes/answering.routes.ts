import { NewSavedReply, OwnPresence, Presence, SavedReply } from '../../src/shared/contract/answering';
import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  addSavedReply,
  changeSavedReply,
  listSavedReplies,
  readSavedReply,
  removeSavedReply,
  sharePresence,
} from '../services/staff/answering';
import { rowId } from '../utils/ids';
import { staffOf, type Access } from './http/access';
import type { Routes } from './http/api';

const access: Access = { admin: ['support'] };

export const answeringRoutes: Routes = (api, context) => {
  api.post(
    '/admin/v1/reports/:id/presence',
    {
      config: { access, audit: false, replay: false },
      schema: {
        summary: 'Say that you have a conversation open, for the next 12 seconds, and learn who else has',
        params: IdParams,
        body: OwnPresence,
        response: { 200: listOf(Presence) },
      },
    },
    async (request) => ({
      items: await sharePresence(
        context,
        staffOf(request),
        rowId(request.params.id),
        request.body.isAnswering,
      ),
    }),
  );

  api.get(
    '/admin/v1/saved-replies',
    {
      config: { access, audit: false },
      schema: { summary: "List the team's saved replies", response: { 200: listOf(SavedReply) } },
    },
    async () => ({ items: await listSavedReplies(context) }),
  );

  api.post(
    '/admin/v1/saved-replies',
    {
      config: { access },
      schema: { summary: 'Save a reply', body: NewSavedReply, response: { 201: SavedReply } },
    },
    async (request, reply) => reply.code(201).send(await addSavedReply(context, request.body)),
  );

  api.get(
    '/admin/v1/saved-replies/:id',
    {
      config: { access, audit: false },
      schema: { summary: 'A saved reply', params: IdParams, response: { 200: SavedReply } },
    },
    (request) => readSavedReply(context, rowId(request.params.id)),
  );

  api.put(
    '/admin/v1/saved-replies/:id',
    {
      config: { access },
      schema: {
        summary: 'Change a saved reply',
        params: IdParams,
        body: NewSavedReply,
        response: { 200: SavedReply },
      },
    },
    (request) => changeSavedReply(context, rowId(request.params.id), request.body),
  );

  api.delete(
    '/admin/v1/saved-replies/:id',
    {
      config: { access },
      schema: { summary: 'Remove a saved reply', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await removeSavedReply(context, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
};
