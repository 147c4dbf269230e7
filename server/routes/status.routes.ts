import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import {
  NewNotice,
  NewReport,
  Notice,
  NoticeParams,
  Report,
  ReportQuery,
  ReportUpdate,
  StaffReport,
} from '../../src/shared/contract/status';
import type { Context } from '../services/plumbing/context';
import {
  listNotices,
  publishNotice,
  resolveNotice,
  STATUS_CONTENT,
  withdrawNotice,
} from '../services/status/notices';
import { answerReport, fileReport, getReport, listReports } from '../services/status/reports';
import { HOUR } from '../utils/durations';
import { rowId } from '../utils/ids';
import { callerOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { sendPublic } from './http/send-encoded';
import { writeIdOf } from './http/writes';

function noticeRoutes(api: Api, context: Context): void {
  const access: Access = { admin: ['network', 'support'] };

  api.get(
    '/v1/status',
    {
      config: { access: 'public' },
      schema: { summary: 'List outages and planned work', response: { 200: listOf(Notice) } },
    },
    (_request, reply) => {
      const hour = String(Math.floor(context.now().getTime() / HOUR));
      return sendPublic(context, reply, { content: STATUS_CONTENT, variant: hour }, () =>
        listNotices(context),
      );
    },
  );

  api.get(
    '/admin/v1/notices',
    {
      config: { access },
      schema: { summary: 'List the notices that customers see', response: { 200: listOf(Notice) } },
    },
    () => listNotices(context),
  );

  api.put(
    '/admin/v1/notices/:id',
    {
      config: { access },
      schema: {
        summary: 'Publish or update an outage or planned work, under an id of your own',
        params: NoticeParams,
        body: NewNotice,
        response: { 200: Notice },
      },
    },
    (request) => publishNotice(context, request.params.id, request.body),
  );

  api.post(
    '/admin/v1/notices/:id/resolution',
    {
      config: { access },
      schema: { summary: 'Mark a notice as resolved', params: NoticeParams, response: { 200: Notice } },
    },
    (request) => resolveNotice(context, request.params.id),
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
}

function reportRoutes(api: Api, context: Context): void {
  const access: Access = { admin: ['support'] };

  api.post(
    '/v1/reports',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Report a fault, or question a bill line',
        body: NewReport,
        response: { 201: Report },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await fileReport(context, callerOf(request), writeIdOf(request), request.body)),
  );

  api.get(
    '/v1/reports',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List my reports, newest first',
        querystring: PageQuery,
        response: { 200: listOf(Report) },
      },
    },
    (request) => listReports(context, request.query, callerOf(request)),
  );

  api.get(
    '/admin/v1/reports',
    {
      config: { access },
      schema: {
        summary: 'List reports, newest first',
        querystring: ReportQuery,
        response: { 200: listOf(StaffReport) },
      },
    },
    (request) => listReports(context, request.query),
  );

  api.get(
    '/admin/v1/reports/:id',
    {
      config: { access },
      schema: { summary: 'Show a report', params: IdParams, response: { 200: StaffReport } },
    },
    (request) => getReport(context, rowId(request.params.id)),
  );

  api.post(
    '/admin/v1/reports/:id/updates',
    {
      config: { access },
      schema: {
        summary: 'Reply to a report, or change its state',
        params: IdParams,
        body: ReportUpdate,
        response: { 200: StaffReport },
      },
    },
    (request) => answerReport(context, rowId(request.params.id), request.body),
  );
}

export const statusRoutes: Routes = (api, context) => {
  noticeRoutes(api, context);
  reportRoutes(api, context);
};
