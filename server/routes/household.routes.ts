import { Membership, UsernameParams } from '../../src/shared/contract/accounts';
import { Id, IdParams, NoContent } from '../../src/shared/contract/common';
import {
  Household,
  InvitationCode,
  NewInvitation,
  OpenedInvitation,
  PlaceChange,
  SignUp,
} from '../../src/shared/contract/household';
import { Session } from '../../src/shared/contract/session';
import { requireAccount } from '../services/accounts/corrections';
import { changePlace, readHousehold, removePerson } from '../services/accounts/household';
import { invite, withdrawInvitation } from '../services/accounts/invitations';
import { acceptInvitation, openInvitation, signUp } from '../services/accounts/joining';
import { askOwnerFor } from '../services/accounts/wishes';
import type { Context } from '../services/plumbing/context';
import { rowId } from '../utils/ids';
import { CARE, callerOf } from './http/access';
import type { Api, Routes } from './http/api';
import { attemptOf } from './http/attempt';
import { languageOf } from './http/language';

const response = { 200: Household };
const done = { 204: NoContent };

function ownerRoutes(api: Api, context: Context): void {
  const config = { access: 'manage-account', replay: false } as const;

  api.get(
    '/v1/household',
    { config, schema: { summary: 'Who else is in the account', response } },
    (request) => readHousehold(context, callerOf(request).accountId),
  );

  api.post(
    '/v1/household/invitations',
    {
      config: { ...config, access: 'invite' },
      schema: { summary: 'Invite someone by e-mail', body: NewInvitation, response },
    },
    (request) => invite(context, callerOf(request), request.body, languageOf(context, request)),
  );

  api.delete(
    '/v1/household/invitations/:id',
    { config, schema: { summary: 'Withdraw an invitation', params: IdParams, response: done } },
    async (request, reply) => {
      await withdrawInvitation(context, callerOf(request).accountId, rowId(request.params.id));
      return reply.code(204).send();
    },
  );

  api.put(
    '/v1/household/people/:id',
    {
      config,
      schema: { summary: "Change someone's role or line", params: IdParams, body: PlaceChange, response },
    },
    (request) => changePlace(context, callerOf(request), rowId(request.params.id), request.body),
  );

  api.delete(
    '/v1/household/people/:id',
    { config, schema: { summary: 'Remove someone from the account', params: IdParams, response: done } },
    async (request, reply) => {
      await removePerson(context, callerOf(request).accountId, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
}

// Codes travel in bodies, which no log holds.
function inviteeRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/invitations/lookup',
    {
      config: { access: 'public' },
      schema: {
        summary: 'What a code invites to',
        body: InvitationCode,
        response: { 200: OpenedInvitation },
      },
    },
    (request) => openInvitation(context, request.body.code),
  );

  api.post(
    '/v1/invitations/sign-up',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Accept an invitation with a new sign-in',
        body: SignUp,
        response: { 200: Session },
      },
    },
    (request) => signUp(context, attemptOf(context, request)),
  );

  api.post(
    '/v1/invitations/acceptance',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Accept an invitation as the signed-in person',
        body: InvitationCode,
        response: { 200: Membership },
      },
    },
    (request) => acceptInvitation(context, callerOf(request), request.body.code),
  );

  api.post(
    '/v1/services/:id/wish',
    {
      config: { access: 'ask-owner' },
      schema: { summary: "Ask the account's owner to order a service", params: IdParams, response: done },
    },
    async (request, reply) => {
      await askOwnerFor(context, callerOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/v1/membership',
    { config: { access: 'leave' }, schema: { summary: "Leave someone else's account", response: done } },
    async (request, reply) => {
      const { accountId, personId } = callerOf(request);
      await removePerson(context, accountId, personId);
      return reply.code(204).send();
    },
  );
}

function staffRoutes(api: Api, context: Context): void {
  api.get(
    '/admin/v1/customers/:username/household',
    {
      config: { access: CARE },
      schema: { summary: "Who else is in a customer's account", params: UsernameParams, response },
    },
    async (request) => readHousehold(context, (await requireAccount(context, request.params.username)).id),
  );

  api.delete(
    '/admin/v1/customers/:username/household/:id',
    {
      config: { access: { admin: ['customers'] } },
      schema: {
        summary: "Remove someone from a customer's account",
        params: UsernameParams.extend({ id: Id }),
        response: done,
      },
    },
    async (request, reply) => {
      const account = await requireAccount(context, request.params.username);
      await removePerson(context, account.id, rowId(request.params.id));
      return reply.code(204).send();
    },
  );
}

export const householdRoutes: Routes = (api, context) => {
  for (const routes of [ownerRoutes, inviteeRoutes, staffRoutes]) routes(api, context);
};
