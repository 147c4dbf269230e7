import { UsernameParams } from '../../src/shared/contract/accounts';
import { NoContent } from '../../src/shared/contract/common';
import {
  Correction,
  CustomerDetails,
  Details,
  EmailChange,
  EmailConfirmation,
  LanguageChange,
  NewWelcomeRun,
  PostalAddress,
  WelcomeRun,
} from '../../src/shared/contract/details';
import { correctAsStaff, readCustomerDetails } from '../services/accounts/corrections';
import { requireVerifiedCaller } from '../services/customers/verifications';
import {
  beginEmailChange,
  changeAddress,
  changeLanguage,
  confirmEmailChange,
  readDetails,
} from '../services/people/details';
import { readWelcomeRun, startWelcomeRun, stopWelcomeRun, welcomeCustomer } from '../services/people/welcome';
import type { Context } from '../services/plumbing/context';
import { callerOf, CARE, staffOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { languageOf } from './http/language';

function ownRoutes(api: Api, context: Context): void {
  const config = { access: 'customer', replay: false } as const;
  const response = { 200: Details };

  api.get(
    '/v1/details',
    { config, schema: { summary: "The signed-in person's details", response } },
    (request) => readDetails(context, callerOf(request)),
  );

  api.put(
    '/v1/details/language',
    {
      config,
      schema: { summary: 'Set the language of e-mails and notifications', body: LanguageChange, response },
    },
    (request) => changeLanguage(context, callerOf(request), request.body.language),
  );

  api.put(
    '/v1/details/address',
    {
      config: { ...config, access: 'manage-account' },
      schema: { summary: "Change the account's postal address", body: PostalAddress, response },
    },
    (request) => changeAddress(context, callerOf(request), request.body),
  );

  api.post(
    '/v1/details/email',
    { config, schema: { summary: 'Mail a code to a new e-mail address', body: EmailChange, response } },
    (request) => beginEmailChange(context, callerOf(request), request.body, languageOf(context, request)),
  );

  api.post(
    '/v1/details/email/confirmation',
    {
      config,
      schema: { summary: 'Change the e-mail address, with its code', body: EmailConfirmation, response },
    },
    (request) => confirmEmailChange(context, callerOf(request), request.body),
  );
}

function customerRoutes(api: Api, context: Context): void {
  const params = UsernameParams;
  const response = { 200: CustomerDetails };

  api.get(
    '/admin/v1/customers/:username',
    { config: { access: CARE }, schema: { summary: "A customer's details", params, response } },
    (request) => readCustomerDetails(context, request.params.username),
  );

  api.patch(
    '/admin/v1/customers/:username',
    {
      config: { access: CARE, reason: 'required', replay: false },
      schema: {
        summary: "Correct a customer's details, or suspend them",
        params,
        body: Correction,
        response,
      },
    },
    async (request) => {
      const { username } = request.params;
      if (request.body.email !== undefined) await requireVerifiedCaller(context, staffOf(request), username);
      return correctAsStaff(context, staffOf(request), username, request.body);
    },
  );

  api.post(
    '/admin/v1/customers/:username/invitation',
    {
      config: { access: CARE, reason: 'required' },
      schema: {
        summary: 'Mail a customer how to sign in for the first time',
        params,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await welcomeCustomer(context, request.params.username);
      return reply.code(204).send();
    },
  );
}

function welcomeRoutes(api: Api, context: Context): void {
  const path = '/admin/v1/welcome-run';
  const config = { access: { admin: ['customers'] }, replay: false } satisfies {
    access: Access;
    replay: false;
  };
  const response = { 200: WelcomeRun };

  api.get(path, { config, schema: { summary: 'How far inviting all customers has come', response } }, () =>
    readWelcomeRun(context),
  );

  api.put(
    path,
    {
      config,
      schema: { summary: 'Invite all who have never signed in, at this rate', body: NewWelcomeRun, response },
    },
    (request) => startWelcomeRun(context, request.body.perHour),
  );

  api.delete(path, { config, schema: { summary: 'Stop inviting', response } }, () => stopWelcomeRun(context));
}

export const detailsRoutes: Routes = (api, context) => {
  for (const routes of [ownRoutes, customerRoutes, welcomeRoutes]) routes(api, context);
};
