import { z } from 'zod';
import { Id, NoContent } from '../../src/shared/contract/common';
import {
  PasswordProof,
  SecondFactor,
  SecondFactorConfirmation,
  SecondFactorRemoval,
  SecondFactorSetup,
} from '../../src/shared/contract/session';
import {
  beginSetup,
  clearSecondFactorAsStaff,
  confirmSetup,
  readSecondFactor,
  removeSecondFactor,
} from '../services/sign-in/second-factor';
import { requireVerifiedCaller } from '../services/customers/verifications';
import { callerOf, CARE, staffOf } from './http/access';
import type { Routes } from './http/api';

export const secondFactorRoutes: Routes = (api, context) => {
  api.get(
    '/v1/second-factor',
    {
      config: { access: 'customer' },
      schema: { summary: 'Whether two-step sign-in is on', response: { 200: SecondFactor } },
    },
    (request) => readSecondFactor(context, callerOf(request)),
  );

  api.post(
    '/v1/second-factor/setup',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Make a key for an authenticator app, and recovery codes',
        body: PasswordProof,
        response: { 200: SecondFactorSetup },
      },
    },
    (request) => beginSetup(context, callerOf(request), request.body.password),
  );

  api.post(
    '/v1/second-factor/confirmation',
    {
      config: { access: 'customer' },
      schema: {
        summary: "Turn two-step sign-in on with the app's first code, and end other sessions",
        body: SecondFactorConfirmation,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await confirmSetup(context, callerOf(request), request.body.oneTimeCode);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/second-factor/removal',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Turn two-step sign-in off, and end other sessions',
        body: SecondFactorRemoval,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeSecondFactor(context, callerOf(request), request.body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/customers/:username/second-factor',
    {
      config: { access: CARE, reason: 'required' },
      schema: {
        summary: "Turn a customer's two-step sign-in off, and end their sessions",
        params: z.object({ username: Id }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await requireVerifiedCaller(context, staffOf(request), request.params.username);
      await clearSecondFactorAsStaff(context, request.params.username);
      return reply.code(204).send();
    },
  );
};
