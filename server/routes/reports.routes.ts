import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  AttachmentParams,
  Conversation,
  MyReports,
  MyReportsQuery,
  NewMessage,
  NewNote,
  NewReport,
  Rating,
  ReadPosition,
  ReportQuery,
  ReportUpdate,
  StaffConversation,
  StaffReport,
  SupportTimes,
  Withdrawal,
} from '../../src/shared/contract/reports';
import type { Context } from '../services/plumbing/context';
import { readSupportTimes } from '../services/reports/answer-time';
import {
  addNote,
  listReports,
  markReadByStaff,
  readReport,
  updateAsStaff,
} from '../services/reports/answering';
import { MESSAGE_BODY_BYTES } from '../services/reports/attachments';
import {
  fileReport,
  listMyReports,
  markConversationRead,
  openAttachment,
  rateReport,
  readMyConversation,
  writeMessage,
} from '../services/reports/reports';
import { withdraw } from '../services/reports/withdrawals';
import { rowId } from '../utils/ids';
import { callerOf, staffOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { writeIdFor, writeIdOf } from './http/writes';

function writeTo(request: FastifyRequest & { params: { id: string } }): { id: number; writeId: string } {
  return { id: rowId(request.params.id), writeId: writeIdOf(request) };
}

/** A customer's file must never run as a page of this origin. */
function sendFile(
  reply: FastifyReply,
  { name, type, bytes }: Awaited<ReturnType<typeof openAttachment>>,
): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(name))
    .header('content-security-policy', "sandbox; default-src 'none'; frame-ancestors 'none'")
    .send(bytes);
}

function customerRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/support',
    {
      config: { access: 'public' },
      schema: {
        summary: 'When a message that is sent now will be answered',
        response: { 200: SupportTimes },
      },
    },
    () => readSupportTimes(context),
  );

  api.post(
    '/v1/reports',
    {
      config: { access: 'customer', replay: false },
      bodyLimit: MESSAGE_BODY_BYTES,
      schema: {
        summary: 'Report a fault, question a bill line, or write about anything else',
        body: NewReport,
        response: { 201: Conversation },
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
        querystring: MyReportsQuery,
        response: { 200: MyReports },
      },
    },
    (request) => listMyReports(context, callerOf(request), request.query),
  );

  api.post(
    '/v1/report-withdrawals',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Take back a report or message that may be on its way',
        body: Withdrawal,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const { key, reportId } = request.body;
      const url = reportId === undefined ? '/v1/reports' : `/v1/reports/${reportId}/messages`;
      await withdraw(context, callerOf(request).personId, writeIdFor(request, { method: 'POST', url, key }));
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/reports/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Read a conversation', params: IdParams, response: { 200: Conversation } },
    },
    (request) => readMyConversation(context, callerOf(request), rowId(request.params.id)),
  );

  api.put(
    '/v1/reports/:id/rating',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Say, once, whether a finished report helped',
        params: IdParams,
        body: Rating,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await rateReport(context, callerOf(request), rowId(request.params.id), request.body.helped);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/reports/:id/messages',
    {
      config: { access: 'customer', replay: false },
      bodyLimit: MESSAGE_BODY_BYTES,
      schema: {
        summary: 'Write in a conversation, which reopens it if it was resolved',
        params: IdParams,
        body: NewMessage,
        response: { 201: Conversation },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await writeMessage(context, callerOf(request), writeTo(request), request.body)),
  );

  api.post(
    '/v1/reports/:id/read',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Mark a conversation as read up to a message',
        params: IdParams,
        body: ReadPosition,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await markConversationRead(context, callerOf(request), rowId(request.params.id), request.body.upTo);
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/reports/:id/attachments/:attachmentId',
    {
      config: { access: 'customer' },
      schema: { summary: 'Download an attachment', params: AttachmentParams },
    },
    async (request, reply) => {
      const { id, attachmentId } = request.params;
      return sendFile(
        reply,
        await openAttachment(context, rowId(id), rowId(attachmentId), callerOf(request)),
      );
    },
  );
}

function staffRoutes(api: Api, context: Context): void {
  const access: Access = { admin: ['support'] };

  api.get(
    '/admin/v1/reports',
    {
      config: { access },
      schema: {
        summary: 'List reports, newest first, or a queue',
        querystring: ReportQuery,
        response: { 200: listOf(StaffReport) },
      },
    },
    (request) => listReports(context, staffOf(request), request.query),
  );

  api.get(
    '/admin/v1/reports/:id',
    {
      config: { access },
      schema: {
        summary: 'Show a conversation with its notes',
        params: IdParams,
        response: { 200: StaffConversation },
      },
    },
    (request) => readReport(context, rowId(request.params.id)),
  );

  api.post(
    '/admin/v1/reports/:id/updates',
    {
      config: { access },
      bodyLimit: MESSAGE_BODY_BYTES,
      schema: {
        summary: 'Reply to a report, or change its state, assignee or notice',
        params: IdParams,
        body: ReportUpdate,
        response: { 200: StaffConversation },
      },
    },
    (request) => updateAsStaff(context, staffOf(request), writeTo(request), request.body),
  );

  api.post(
    '/admin/v1/reports/:id/notes',
    {
      config: { access },
      schema: {
        summary: 'Add an internal note',
        params: IdParams,
        body: NewNote,
        response: { 201: StaffConversation },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addNote(context, staffOf(request), writeTo(request), request.body.body)),
  );

  api.post(
    '/admin/v1/reports/:id/read',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Show the customer that staff have read up to a message',
        params: IdParams,
        body: ReadPosition,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await markReadByStaff(context, rowId(request.params.id), request.body.upTo);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/reports/:id/attachments/:attachmentId',
    {
      config: { access },
      schema: { summary: 'Download an attachment', params: AttachmentParams },
    },
    async ({ params }, reply) =>
      sendFile(reply, await openAttachment(context, rowId(params.id), rowId(params.attachmentId))),
  );
}

export const reportsRoutes: Routes = (api, context) => {
  customerRoutes(api, context);
  staffRoutes(api, context);
};
