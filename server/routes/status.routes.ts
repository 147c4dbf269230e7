import { listOf, NoContent } from '../../src/shared/contract/common';
import { ReportBunch, ReportLinks } from '../../src/shared/contract/reports';
import {
  MyStatus,
  NewNotice,
  Notice,
  NoticeChange,
  NoticeParams,
  NoticeReach,
  NoticeScope,
  PublishedNotice,
  Resolution,
} from '../../src/shared/contract/status';
import type { Context } from '../services/plumbing/context';
import { listBunches } from '../services/reports/bunches';
import {
  changeNotice,
  linkToNotice,
  listNotices,
  listPublicNotices,
  publishNotice,
  readNotice,
  resolveNotice,
  STATUS_CONTENT,
  withdrawNotice,
} from '../services/status/notices';
import { followNotice, previewReach, readMyStatus, unfollowNotice } from '../services/status/reach';
import { MINUTE } from '../utils/durations';
import { callerOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

function customerRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/status',
    {
      config: { access: 'public' },
      schema: { summary: 'List outages and planned work', response: { 200: listOf(Notice) } },
    },
    (_request, reply) => {
      const minute = String(Math.floor(context.now().getTime() / MINUTE));
      return sendPublic(context, reply, { content: STATUS_CONTENT, variant: minute }, () =>
        listPublicNotices(context),
      );
    },
  );

  api.get(
    '/v1/status/mine',
    {
      config: { access: 'customer' },
      schema: { summary: 'List the notices that touch my connections', response: { 200: MyStatus } },
    },
    (request) => readMyStatus(context, callerOf(request)),
  );

  api.put(
    '/v1/status/:id/following',
    {
      config: { access: 'customer', replay: false },
      schema: { summary: 'Tell me when this is over', params: NoticeParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await followNotice(context, callerOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/v1/status/:id/following',
    {
      config: { access: 'customer', replay: false },
      schema: { summary: 'Stop following a notice', params: NoticeParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await unfollowNotice(context, callerOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}

function staffRoutes(api: Api, context: Context): void {
  const access: Access = { admin: ['network', 'support'] };

  api.get(
    '/admin/v1/notices',
    {
      config: { access },
      schema: { summary: 'List the notices that customers see', response: { 200: listOf(Notice) } },
    },
    () => listNotices(context),
  );

  api.get(
    '/admin/v1/notices/:id',
    {
      config: { access },
      schema: { summary: 'Show a notice', params: NoticeParams, response: { 200: Notice } },
    },
    (request) => readNotice(context, request.params.id),
  );

  api.post(
    '/admin/v1/notice-previews',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Count whom a notice would touch, and publish nothing',
        body: NoticeScope,
        response: { 200: NoticeReach },
      },
    },
    (request) => previewReach(context, request.body),
  );

  api.put(
    '/admin/v1/notices/:id',
    {
      config: { access },
      schema: {
        summary: 'Publish or replace an outage or planned work, under an id of your own',
        params: NoticeParams,
        body: NewNotice,
        response: { 200: PublishedNotice },
      },
    },
    (request) => publishNotice(context, request.params.id, request.body),
  );

  api.patch(
    '/admin/v1/notices/:id',
    {
      config: { access },
      schema: {
        summary: 'Change some fields of a notice',
        params: NoticeParams,
        body: NoticeChange,
        response: { 200: PublishedNotice },
      },
    },
    (request) => changeNotice(context, request.params.id, request.body),
  );

  api.post(
    '/admin/v1/notices/:id/resolution',
    {
      config: { access },
      schema: {
        summary: 'Mark a notice as resolved, and answer the reports that are linked to it',
        params: NoticeParams,
        body: Resolution.nullish(),
        response: { 200: PublishedNotice },
      },
    },
    (request) => resolveNotice(context, request.params.id, request.body ?? {}),
  );

  api.delete(
    '/admin/v1/notices/:id',
    {
      config: { access },
      schema: { summary: 'Withdraw a notice', params: NoticeParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await withdrawNotice(context, request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/v1/notices/:id/reports',
    {
      config: { access },
      schema: {
        summary: 'Link reports to a notice',
        params: NoticeParams,
        body: ReportLinks,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await linkToNotice(context, request.params.id, request.body.reportIds);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/report-bunches',
    {
      config: { access },
      schema: {
        summary: 'List bunches of fault reports that suggest an outage',
        response: { 200: listOf(ReportBunch) },
      },
    },
    () => listBunches(context),
  );
}

export const statusRoutes: Routes = (api, context) => {
  customerRoutes(api, context);
  staffRoutes(api, context);
};
