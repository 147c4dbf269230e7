import { create as contentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import { Id, IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  MailChange,
  MailMessage,
  MailQuery,
  MailSession,
  MailSummary,
  OutgoingMail,
  SendResult,
} from '../../src/shared/contract/mail';
import { Credentials } from '../../src/shared/contract/session';
import { MAX_MAIL_ATTACHMENT_BYTES } from '../../src/shared/limits';
import { listMessages } from '../services/mail/list-messages';
import {
  endMailSession,
  identifyMailbox,
  openMailSession,
  type Mailbox,
} from '../services/mail/mail-sessions';
import { moveToTrash, readAttachments, readMessage, setFlag } from '../services/mail/messages';
import { mailSessionEnded } from '../services/mail/refusals';
import { sendMail } from '../services/mail/send';
import { found } from '../utils/refusal';
import { bearerToken, callerOf } from './http/access';
import type { Routes } from './http/api';
import { writeIdOf } from './http/writes';

/** Base64 adds a third, and the text comes on top. */
const SEND_BODY_LIMIT = MAX_MAIL_ATTACHMENT_BYTES * 1.5;

export const mailRoutes: Routes = (api, context) => {
  const mailboxes = new WeakMap<FastifyRequest, Mailbox>();
  const mailboxOf = (request: FastifyRequest): Mailbox => found(mailboxes.get(request));

  async function onRequest(request: FastifyRequest): Promise<void> {
    const token = bearerToken(request);
    if (!token) throw mailSessionEnded();
    const mailbox = await identifyMailbox(context, token, request.ip);
    mailboxes.set(request, mailbox);
    // An Idempotency-Key then belongs to the customer, and outlasts a new sign-in to the mailbox.
    request.personId = mailbox.personId;
  }
  const config = { access: 'mailbox' } as const;

  api.post(
    '/v1/mail/session',
    {
      config: { access: 'customer', replay: false },
      schema: { summary: 'Sign in to a mailbox', body: Credentials, response: { 200: MailSession } },
    },
    (request) => openMailSession(context, callerOf(request), request.body, request.ip),
  );

  api.delete(
    '/v1/mail/session',
    { config, onRequest, schema: { summary: 'Sign out of the mailbox', response: { 204: NoContent } } },
    async (request, reply) => {
      await endMailSession(context, mailboxOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/mail/messages',
    {
      config,
      onRequest,
      schema: {
        summary: 'List or search a folder',
        querystring: MailQuery,
        response: { 200: listOf(MailSummary) },
      },
    },
    (request) => listMessages(context, mailboxOf(request), request.query),
  );

  api.post(
    '/v1/mail/messages',
    {
      // sendMail does its own replaying, which never repeats an attempt whose outcome is unknown.
      config: { ...config, replay: false },
      onRequest,
      bodyLimit: SEND_BODY_LIMIT,
      schema: { summary: 'Send a message', body: OutgoingMail, response: { 200: SendResult } },
    },
    (request) => sendMail(context, mailboxOf(request), request.body, writeIdOf(request)),
  );

  api.get(
    '/v1/mail/messages/:id',
    {
      config,
      onRequest,
      exposeHeadRoute: false,
      schema: {
        summary: 'Open a message, which marks it as read',
        params: IdParams,
        response: { 200: MailMessage },
      },
    },
    (request) => readMessage(context, mailboxOf(request), request.params.id),
  );

  api.patch(
    '/v1/mail/messages/:id',
    {
      config,
      onRequest,
      schema: {
        summary: 'Mark a message as read or unread',
        params: IdParams,
        body: MailChange,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await setFlag(context, mailboxOf(request), request.params.id, '\\Seen', request.body.seen);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/v1/mail/messages/:id',
    {
      config,
      onRequest,
      schema: { summary: 'Move a message to Trash', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await moveToTrash(context, mailboxOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/mail/messages/:id/attachments/:attachmentId',
    {
      config,
      onRequest,
      schema: { summary: 'Download an attachment', params: IdParams.extend({ attachmentId: Id }) },
    },
    async (request, reply) => {
      const { id, attachmentId } = request.params;
      const [file] = await readAttachments(context, mailboxOf(request), id, [attachmentId]);
      const { name, content } = found(file);
      // A stranger's file must never be rendered as a page of this origin, whatever type it claims.
      return reply
        .type('application/octet-stream')
        .header('content-disposition', contentDisposition(name))
        .header('content-security-policy', "sandbox; default-src 'none'; frame-ancestors 'none'")
        .send(Buffer.from(content));
    },
  );
};
