import { UsernameParams } from '../../src/shared/contract/accounts';
import { Agreement, MoreTime, MoreTimeAnswer, NewAgreement } from '../../src/shared/contract/agreements';
import { requireAccount } from '../services/accounts/corrections';
import { askForMoreTime, grantMoreTime, readMoreTime } from '../services/agreements/agreements';
import { callerOf, CARE, staffOf } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';
import { writeIdOf } from './http/writes';

/** These exist without a policy too, since staff can always grant more time. */
export const agreementsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/more-time',
    {
      config: { access: 'read-bills' },
      schema: { summary: 'The latest agreement, and what can be asked for', response: { 200: MoreTime } },
    },
    (request) => readMoreTime(context, callerOf(request).accountId),
  );

  api.post(
    '/v1/more-time',
    {
      config: { access: 'pay' },
      schema: {
        summary: 'Ask for a later due date or for instalments',
        body: NewAgreement,
        response: { 200: MoreTimeAnswer },
      },
    },
    (request) => {
      const wish = { ...request.body, writeId: writeIdOf(request) };
      return askForMoreTime(context, callerOf(request), wish, languageOf(context, request));
    },
  );

  api.get(
    '/admin/v1/customers/:username/more-time',
    {
      config: { access: CARE },
      schema: {
        summary: "A customer's latest agreement, and what can be granted",
        params: UsernameParams,
        response: { 200: MoreTime },
      },
    },
    async (request) =>
      readMoreTime(context, (await requireAccount(context, request.params.username)).id, true),
  );

  api.post(
    '/admin/v1/customers/:username/more-time',
    {
      config: { access: CARE, reason: 'required' },
      schema: {
        summary:
          'Grant a later due date or instalments, whatever the policy. It replaces a running agreement',
        params: UsernameParams,
        body: NewAgreement,
        response: { 201: Agreement },
      },
    },
    async (request, reply) => {
      const { id: accountId } = await requireAccount(context, request.params.username);
      const wish = { ...request.body, accountId, writeId: writeIdOf(request) };
      return reply.code(201).send(await grantMoreTime(context, wish, staffOf(request).name));
    },
  );
};
