import { UsernameParams } from '../../src/shared/contract/accounts';
import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  NewVerification,
  Verification,
  VerificationAnswer,
  VerificationCode,
  VerificationPrompt,
} from '../../src/shared/contract/verifications';
import { requireAccount } from '../services/accounts/corrections';
import {
  answerPrompt,
  beginVerification,
  confirmMailedCode,
  listPrompts,
  readVerification,
} from '../services/customers/verifications';
import { rowId } from '../utils/ids';
import { found } from '../utils/refusal';
import { callerOf, CARE, staffOf } from './http/access';
import type { Routes } from './http/api';

export const verificationsRoutes: Routes = (api, context) => {
  api.post(
    '/admin/v1/customers/:username/verification',
    {
      config: { access: CARE },
      schema: {
        summary: 'Ask a caller to show that they hold the account',
        params: UsernameParams,
        body: NewVerification,
        response: { 201: Verification },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await beginVerification(context, staffOf(request), request.params.username, request.body)),
  );

  api.get(
    '/admin/v1/customers/:username/verification',
    {
      config: { access: CARE },
      schema: {
        summary: 'Your latest check of this caller',
        params: UsernameParams,
        response: { 200: Verification },
      },
    },
    async (request) => {
      const { id } = await requireAccount(context, request.params.username);
      return found(await readVerification(context, staffOf(request), id));
    },
  );

  api.post(
    '/admin/v1/customers/:username/verification/code',
    {
      config: { access: CARE, replay: false },
      schema: {
        summary: 'Enter the mailed code that the caller reads out',
        params: UsernameParams,
        body: VerificationCode,
        response: { 200: Verification },
      },
    },
    (request) => confirmMailedCode(context, staffOf(request), request.params.username, request.body.code),
  );

  api.get(
    '/v1/verifications',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'The prompt that waits, if an agent sent one',
        response: { 200: listOf(VerificationPrompt) },
      },
    },
    async (request) => ({ items: await listPrompts(context, callerOf(request).personId) }),
  );

  api.post(
    '/v1/verifications/:id/answer',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Say whether it is you on the phone',
        params: IdParams,
        body: VerificationAnswer,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await answerPrompt(context, callerOf(request).personId, rowId(request.params.id), request.body);
      return reply.code(204).send();
    },
  );
};
