import { z } from 'zod';
import {
  AdminToken,
  AuditEntry,
  AuditQuery,
  EventQuery,
  IssuedAdminToken,
  NewAdminToken,
  OperatorEvent,
} from '../../src/shared/contract/admin';
import { Id, IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import { replaceLinkKey } from '../services/bills/pdf/pdf-link';
import { issueAdminToken, listAdminTokens, revokeAdminToken } from '../services/staff/admin-tokens';
import { listAuditLog } from '../services/staff/audit-log';
import { listEvents, redeliverEvent } from '../services/events/events';
import { rowId } from '../utils/ids';
import { staffOf, type Access } from './http/access';
import type { Routes } from './http/api';

const access: Access = { admin: ['system'] };

export const staffRoutes: Routes = (api, context) => {
  api.post(
    '/admin/v1/tokens',
    {
      config: { access, replay: false },
      schema: { summary: 'Make an admin token', body: NewAdminToken, response: { 201: IssuedAdminToken } },
    },
    async (request, reply) =>
      reply.code(201).send(await issueAdminToken(context, staffOf(request), request.body)),
  );

  api.get(
    '/admin/v1/tokens',
    { config: { access }, schema: { summary: 'List admin tokens', response: { 200: listOf(AdminToken) } } },
    async () => ({ items: await listAdminTokens(context) }),
  );

  api.delete(
    '/admin/v1/tokens/:name',
    {
      config: { access },
      schema: {
        summary: 'Revoke an admin token',
        params: z.object({ name: Id }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await revokeAdminToken(context, request.params.name);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/v1/pdf-link-key',
    {
      config: { access },
      schema: { summary: "Replace the key that signs links to bills' PDFs", response: { 204: NoContent } },
    },
    async (_request, reply) => {
      await replaceLinkKey(context);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/audit-log',
    {
      config: { access },
      schema: {
        summary: 'List staff writes and reads of personal data, newest first',
        querystring: AuditQuery,
        response: { 200: listOf(AuditEntry) },
      },
    },
    (request) => listAuditLog(context, request.query),
  );

  api.get(
    '/admin/v1/events',
    {
      config: { access },
      schema: {
        summary: 'List webhook events, newest first',
        querystring: EventQuery,
        response: { 200: listOf(OperatorEvent) },
      },
    },
    (request) => listEvents(context, request.query),
  );

  api.post(
    '/admin/v1/events/:id/delivery',
    {
      config: { access },
      schema: { summary: 'Send an event again', params: IdParams, response: { 202: NoContent } },
    },
    async (request, reply) => {
      await redeliverEvent(context, rowId(request.params.id));
      return reply.code(202).send();
    },
  );
};
