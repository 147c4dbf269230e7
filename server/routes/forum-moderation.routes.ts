import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import { NewReply, Post } from '../../src/shared/contract/forum';
import {
  BanState,
  ModeratedPost,
  ModeratedPostQuery,
  NewBan,
  OpenComplaint,
  Redaction,
  Verdict,
} from '../../src/shared/contract/forum-moderation';
import type { Context } from '../services/plumbing/context';
import { listOpenComplaints } from '../services/forum/complaints';
import {
  banMember,
  judgePost,
  liftBan,
  listAnyPosts,
  lockDiscussion,
  readBan,
  readVerdict,
  redactPost,
  replyAsStaff,
} from '../services/forum/moderation';
import { rowId } from '../utils/ids';
import type { Access } from './http/access';
import type { Api } from './http/api';
import { writeIdOf } from './http/writes';

const access: Access = { admin: ['moderation'] };

export function moderationRoutes(api: Api, context: Context): void {
  api.get(
    '/admin/v1/forum/reports',
    {
      config: { access },
      schema: {
        summary: 'The moderation queue: open reports, oldest first',
        querystring: PageQuery,
        response: { 200: listOf(OpenComplaint) },
      },
    },
    (request) => listOpenComplaints(context, request.query),
  );

  api.get(
    '/admin/v1/forum/posts',
    {
      config: { access },
      schema: {
        summary: 'List posts, hidden ones too, newest first',
        querystring: ModeratedPostQuery,
        response: { 200: listOf(ModeratedPost) },
      },
    },
    (request) => listAnyPosts(context, request.query),
  );

  api.get(
    '/admin/v1/forum/posts/:id/hidden',
    {
      config: { access },
      schema: {
        summary: 'Tell whether a post is hidden or reported',
        params: IdParams,
        response: { 200: Verdict },
      },
    },
    (request) => readVerdict(context, rowId(request.params.id)),
  );

  api.put(
    '/admin/v1/forum/posts/:id/hidden',
    {
      config: { access },
      schema: {
        summary: 'Hide a post and close its reports',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await judgePost(context, rowId(request.params.id), true);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/forum/posts/:id/hidden',
    {
      config: { access },
      schema: {
        summary: 'Keep or restore a post, and close its reports',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await judgePost(context, rowId(request.params.id), false);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/v1/forum/posts/:id/redactions',
    {
      config: { access },
      schema: {
        summary: "Remove a detail from a post and its discussion's title, and close its reports",
        params: IdParams,
        body: Redaction,
        response: { 200: ModeratedPost },
      },
    },
    (request) => redactPost(context, rowId(request.params.id), request.body.text),
  );

  api.put(
    '/admin/v1/forum/discussions/:id/lock',
    {
      config: { access },
      schema: {
        summary: 'Close a discussion to replies and edits',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await lockDiscussion(context, rowId(request.params.id), true);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/forum/discussions/:id/lock',
    {
      config: { access },
      schema: { summary: 'Reopen a discussion', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await lockDiscussion(context, rowId(request.params.id), false);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/v1/forum/discussions/:id/posts',
    {
      config: { access },
      schema: { summary: 'Reply as staff', params: IdParams, body: NewReply, response: { 201: Post } },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await replyAsStaff(context, writeIdOf(request), rowId(request.params.id), request.body.body)),
  );

  api.get(
    '/admin/v1/forum/members/:id/ban',
    {
      config: { access },
      schema: { summary: 'Show the ban in force, if any', params: IdParams, response: { 200: BanState } },
    },
    (request) => readBan(context, rowId(request.params.id)),
  );

  api.put(
    '/admin/v1/forum/members/:id/ban',
    {
      config: { access },
      schema: {
        summary: 'Bar a member from posting',
        params: IdParams,
        body: NewBan,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await banMember(context, rowId(request.params.id), request.body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/forum/members/:id/ban',
    { config: { access }, schema: { summary: 'Lift a ban', params: IdParams, response: { 204: NoContent } } },
    async (request, reply) => {
      await liftBan(context, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
}
