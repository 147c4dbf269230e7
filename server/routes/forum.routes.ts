import type { FastifyRequest } from 'fastify';
import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import {
  Complaint,
  BlockedMember,
  Discussion,
  DiscussionDetail,
  DiscussionQuery,
  ForumProfile,
  ForumProfileChange,
  ForumTerms,
  NewDiscussion,
  NewReply,
  Post,
  PostEdit,
  SearchHit,
  SearchQuery,
  SimilarQuery,
  SolutionChoice,
} from '../../src/shared/contract/forum';
import type { Context } from '../services/plumbing/context';
import {
  blockMember,
  listBlocked,
  readForumProfile,
  saveForumProfile,
  unblockMember,
} from '../services/forum/members';
import { fileComplaint } from '../services/forum/complaints';
import { listDiscussions, listPosts, readDiscussion, readPost } from '../services/forum/reading';
import { findSimilar, searchForum } from '../services/forum/search';
import { forumTerms } from '../services/forum/terms';
import {
  addReply,
  chooseSolution,
  deletePost,
  editPost,
  startDiscussion,
  type Write,
} from '../services/forum/writing';
import { rowId } from '../utils/ids';
import { moderationRoutes } from './forum-moderation.routes';
import { callerOf } from './http/access';
import type { Api, Routes } from './http/api';
import { languageOf } from './http/language';
import { writeIdOf } from './http/writes';

function writeOf(request: FastifyRequest): Write {
  return { personId: callerOf(request).personId, writeId: writeIdOf(request) };
}

/** A guest may read everything but "my discussions". */
function readerOf(request: FastifyRequest, { mine = false } = {}): number | undefined {
  return (mine ? callerOf(request) : request.caller)?.personId;
}

function readingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/discussions',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'List discussions, latest activity first',
        querystring: DiscussionQuery,
        response: { 200: listOf(Discussion) },
      },
    },
    (request) => listDiscussions(context, readerOf(request, request.query), request.query),
  );

  api.get(
    '/v1/discussions/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Read a discussion and its solution',
        params: IdParams,
        response: { 200: DiscussionDetail },
      },
    },
    (request) => readDiscussion(context, readerOf(request), rowId(request.params.id)),
  );

  api.get(
    '/v1/discussions/:id/posts',
    {
      config: { access: 'optional' },
      schema: {
        summary: "List a discussion's posts, oldest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: listOf(Post) },
      },
    },
    (request) => listPosts(context, readerOf(request), rowId(request.params.id), request.query),
  );

  api.get(
    '/v1/posts/:id',
    {
      config: { access: 'optional' },
      schema: { summary: 'Read a post', params: IdParams, response: { 200: Post } },
    },
    (request) => readPost(context, readerOf(request), rowId(request.params.id)),
  );

  api.get(
    '/v1/forum/search',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Find posts that hold every word, newest first',
        querystring: SearchQuery,
        response: { 200: listOf(SearchHit) },
      },
    },
    (request) => searchForum(context, readerOf(request, request.query), request.query),
  );

  api.get(
    '/v1/forum/similar',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Suggest discussions that resemble a title',
        querystring: SimilarQuery,
        response: { 200: listOf(Discussion) },
      },
    },
    async (request) => ({ items: await findSimilar(context, readerOf(request), request.query.q) }),
  );
}

function writingRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/discussions',
    {
      config: { access: 'customer' },
      schema: { summary: 'Start a discussion', body: NewDiscussion, response: { 201: DiscussionDetail } },
    },
    async (request, reply) =>
      reply.code(201).send(await startDiscussion(context, writeOf(request), request.body)),
  );

  api.post(
    '/v1/discussions/:id/posts',
    {
      config: { access: 'customer' },
      schema: { summary: 'Reply', params: IdParams, body: NewReply, response: { 201: Post } },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await addReply(context, writeOf(request), rowId(request.params.id), request.body.body)),
  );

  api.put(
    '/v1/discussions/:id/solution',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Mark the reply that solved it, or none',
        params: IdParams,
        body: SolutionChoice,
        response: { 200: DiscussionDetail },
      },
    },
    (request) => {
      const { postId } = request.body;
      const solutionId = postId === null ? null : rowId(postId);
      return chooseSolution(context, callerOf(request).personId, rowId(request.params.id), solutionId);
    },
  );

  api.put(
    '/v1/posts/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Edit an own post', params: IdParams, body: PostEdit, response: { 200: Post } },
    },
    (request) => editPost(context, callerOf(request).personId, rowId(request.params.id), request.body),
  );

  api.delete(
    '/v1/posts/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Delete an own post', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await deletePost(context, callerOf(request).personId, rowId(request.params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/posts/:id/reports',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Report a post to the moderators',
        params: IdParams,
        body: Complaint,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await fileComplaint(context, callerOf(request).personId, rowId(request.params.id), request.body);
      return reply.code(204).send();
    },
  );
}

function memberRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/forum/terms',
    {
      config: { access: 'public' },
      schema: { summary: 'Read the forum terms', response: { 200: ForumTerms } },
    },
    (request) => ({ text: forumTerms(context.operator, languageOf(context, request)) }),
  );

  api.get(
    '/v1/forum/profile',
    {
      config: { access: 'customer' },
      schema: { summary: 'Read the forum profile', response: { 200: ForumProfile } },
    },
    (request) => readForumProfile(context, callerOf(request).personId),
  );

  api.put(
    '/v1/forum/profile',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Choose a nickname and accept the terms',
        body: ForumProfileChange,
        response: { 200: ForumProfile },
      },
    },
    (request) => saveForumProfile(context, callerOf(request), request.body),
  );

  api.get(
    '/v1/forum/blocks',
    {
      config: { access: 'customer' },
      schema: { summary: 'List blocked members', response: { 200: listOf(BlockedMember) } },
    },
    async (request) => ({ items: await listBlocked(context, callerOf(request).personId) }),
  );

  api.put(
    '/v1/forum/blocks/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Block a member', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await blockMember(context, callerOf(request).personId, rowId(request.params.id));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/v1/forum/blocks/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Unblock a member', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await unblockMember(context, callerOf(request).personId, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
}

export const forumRoutes: Routes = (api, context) => {
  readingRoutes(api, context);
  writingRoutes(api, context);
  memberRoutes(api, context);
  moderationRoutes(api, context);
};
